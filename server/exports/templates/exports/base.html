{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
    <style>
      {% include "exports/styles.css" %}
    </style>
  </head>
  <body>
    <header>
      <strong>{{ export.team.name }}</strong>
      <span class="detail">{% blocktranslate %}Exported {{ export_date }}{% endblocktranslate %}</span>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
