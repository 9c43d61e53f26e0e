{% extends "teams/join_base.html" %}
{% load i18n %}

{% block content %}
  {% if state == "used" %}
    <h1>{% translate "This invite was already used" %}</h1>
    <p>{% translate "If you accepted it, open the app and sign in to see your team." %}</p>
    <a class="button" href="{{ app_url }}">{% translate "Open in the app" %}</a>
  {% elif state == "expired" %}
    <h1>{% translate "This invite has expired" %}</h1>
    <p>{% translate "Ask your team’s admin to send you a new one." %}</p>
  {% elif state == "revoked" %}
    <h1>{% translate "This invite was revoked" %}</h1>
    <p>{% translate "Ask your team’s admin to send you a new one." %}</p>
  {% else %}
    <h1>{% translate "We can’t find this invite" %}</h1>
    <p>{% translate "Check that you have the whole link, or ask your team’s admin for a new one." %}</p>
  {% endif %}
{% endblock %}
