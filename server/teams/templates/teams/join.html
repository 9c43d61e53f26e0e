{% extends "teams/join_base.html" %}
{% load i18n %}

{% block title %}{% blocktranslate %}Join {{ team_name }} on Field Job Photo{% endblocktranslate %}{% endblock %}

{% block content %}
  <h1>{% blocktranslate %}Join {{ team_name }}{% endblocktranslate %}</h1>
  <p>{% include "teams/role_description.txt" %}</p>
  <a class="button" href="{{ app_url }}">{% translate "Open in the app" %}</a>
  <section>
    <h2>{% translate "Don’t have the app yet?" %}</h2>
    <ol>
      <li>{% translate "Install Field Job Photo on your phone." %}</li>
      {% if invite.kind == "email" %}
        <li>{% translate "Sign in with the email address that got this invite." %}</li>
      {% else %}
        <li>{% translate "Sign in with your email address." %}</li>
      {% endif %}
      <li>{% translate "Open this link on your phone, or paste it into the app:" %}</li>
    </ol>
    <code>{{ invite.url }}</code>
  </section>
{% endblock %}
