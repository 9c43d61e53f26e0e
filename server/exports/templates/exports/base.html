{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %}</title>
    <style{% if request %} nonce="{{ request.csp_nonce }}"{% endif %}>
      {% include "exports/styles.css" %}
    </style>
  </head>
  <body>
    {% if export %}
      <header>
        <strong>{{ export.team.name }}</strong>
        <span class="detail">{% blocktranslate %}Exported {{ export_date }}{% endblocktranslate %}</span>
      </header>
    {% endif %}
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
