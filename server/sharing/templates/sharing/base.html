{% load i18n static %}{% get_current_language as language_code %}<!doctype html>
<html lang="{{ language_code }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% translate "Photo gallery" %}{% endblock %}</title>
    <link rel="icon" type="image/svg+xml" href="{% static 'sharing/favicon.svg' %}">
    <link rel="stylesheet" href="{% static 'sharing/base.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% include "sharing/partials/icons.html" %}
    {% block body %}{% endblock %}
  </body>
</html>
