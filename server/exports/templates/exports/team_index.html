{% extends "exports/base.html" %}
{% load i18n %}

{% block title %}{{ export.team.name }}{% endblock %}

{% block content %}
  <h1>{% translate "All projects" %}</h1>
  {% include "exports/partials/links.html" with links=project_links %}
  {% include "exports/partials/closing_notes.html" %}
{% endblock %}
