{% extends "sharing/base.html" %}
{% load i18n static gallery_format %}

{% block title %}{{ link.title }} · {{ team.name }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'sharing/gallery.css' %}">
  <link rel="stylesheet" href="{% static 'photoswipe/photoswipe.css' %}">
  <link rel="stylesheet" href="{% static 'sharing/viewer.css' %}">
  <script type="module" src="{% static 'sharing/paging.js' %}"></script>
  <script type="module" src="{% static 'sharing/viewer.js' %}"></script>
{% endblock %}

{% block body %}
  {% include "sharing/partials/masthead.html" %}
  <main class="container">
    <div class="overview">
      <div>
        <h1 dir="auto">{{ link.title }}</h1>
        <p class="subtitle">{% for fact in summary.facts %}<span>{{ fact }}</span> {% endfor %}</p>
      </div>
      {% if summary.capture_count %}
        <div class="overview-actions">
          <a class="button button-primary" href="{% url 'gallery-zip' link.slug %}">
            <svg class="icon" aria-hidden="true"><use href="#icon-download"/></svg>
            {% blocktranslate with size=summary.size_bytes|format_size %}Download all ({{ size }}){% endblocktranslate %}
          </a>
          <a class="button button-secondary check-button" href="{% url 'gallery-check' link.slug %}">
            <svg class="icon" aria-hidden="true"><use href="#icon-shield"/></svg>
            {% translate "Check a file" %}
          </a>
        </div>
      {% endif %}
    </div>

    <div id="sections"
         data-viewer-module-url="{% static 'photoswipe/photoswipe.esm.min.js' %}"
         data-viewer-title="{% translate 'Photo viewer' %}"
         data-close-title="{% translate 'Close' %}"
         data-zoom-title="{% translate 'Zoom' %}"
         data-previous-title="{% translate 'Previous photo' %}"
         data-next-title="{% translate 'Next photo' %}"
         data-error-message="{% translate 'This photo could not be loaded.' %}">
      {% for section in sections %}
        <section data-section-key="{{ section.key }}">
          <h2 dir="auto">{{ section.title }}{% if section.stage_label %} <span class="stage">{{ section.stage_label }}</span>{% endif %}</h2>
          <div class="grid">
            {% for item in section.items %}
              {% if item.before_tile %}
                <div class="pair" role="group" aria-label="{{ stage_labels.pair }}">
                  {% include "sharing/partials/tile.html" with tile=item.before_tile badge=stage_labels.before is_paired=True %}
                  {% include "sharing/partials/tile.html" with tile=item.tile badge=stage_labels.after is_paired=True %}
                </div>
              {% else %}
                {% include "sharing/partials/tile.html" with tile=item.tile %}
              {% endif %}
            {% endfor %}
          </div>
        </section>
      {% empty %}
        <div class="notice">
          <span class="notice-icon"><svg class="icon" aria-hidden="true"><use href="#icon-image"/></svg></span>
          <h2>{% translate "No photos here yet" %}</h2>
          <p>{% translate "Check back later, or ask the person who sent you this link." %}</p>
        </div>
      {% endfor %}
    </div>

    {% if next_cursor %}
      <a id="next-page" class="button button-secondary" rel="next" href="?cursor={{ next_cursor|urlencode:'' }}">{% translate "Show more photos" %}</a>
    {% endif %}
  </main>
  <footer class="footer">
    <div class="container">
      <p class="detail">{{ team.name }}{% if team.phone %} · {{ team.phone }}{% endif %}</p>
      {% if summary.capture_count %}<p class="detail">{% translate "Times are local to the job site." %}</p>{% endif %}
    </div>
  </footer>

  <template id="viewer-caption">
    <div class="viewer-text" aria-live="polite"><p class="viewer-description" dir="auto" tabindex="0"></p><p class="detail"></p></div>
    <div class="viewer-downloads"></div>
  </template>
  <template id="viewer-download">
    <a class="button"><svg class="icon" aria-hidden="true"><use href="#icon-download"/></svg></a>
  </template>
{% endblock %}
