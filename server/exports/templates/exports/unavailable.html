{% extends "exports/base.html" %}
{% load i18n %}

{% block title %}{% translate "This link is no longer available." %}{% endblock %}

{% block content %}
  <div class="notice">
    <h1>{% translate "This link is no longer available." %}</h1>
    <p class="detail">{% translate "An export is kept for 7 days. Ask the sender for a new one." %}</p>
  </div>
{% endblock %}
