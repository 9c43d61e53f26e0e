{% extends "exports/base.html" %}
{% load i18n %}

{% block title %}{{ index.project.name }}{% endblock %}

{% block content %}
  {% if not export.project_id %}
    <a class="back-link" href="../index.html">{% translate "All projects" %}</a>
  {% endif %}
  <h1>{{ index.project.address|default:index.project.name }}</h1>
  {% if index.project.address and index.project.address != index.project.name %}
    <p>{{ index.project.name }}</p>
  {% endif %}
  {% if facts %}
    <dl>
      {% for label, value in facts.items %}
        <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
      {% endfor %}
    </dl>
  {% endif %}

  <div class="documents">
    {% if index.reports %}
      <section>
        <h2>{% translate "Reports" %}</h2>
        {% include "exports/partials/links.html" with links=index.reports %}
      </section>
    {% endif %}
    {% if index.checklists %}
      <section>
        <h2>{% translate "Checklists" %}</h2>
        {% include "exports/partials/links.html" with links=index.checklists %}
      </section>
    {% endif %}
    {% if index.files %}
      <section>
        <h2>{% translate "Files" %}</h2>
        {% include "exports/partials/links.html" with links=index.files %}
      </section>
    {% endif %}
  </div>

  {% for section in sections %}
    <h2>{{ section.title|default:_("Photos") }}</h2>
    <div class="grid">
      <!-- tiles -->
    </div>
  {% endfor %}

  {% if export.project_id %}{% include "exports/partials/closing_notes.html" %}{% endif %}
{% endblock %}
