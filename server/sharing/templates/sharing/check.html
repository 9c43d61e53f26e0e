{% extends "sharing/base.html" %}
{% load i18n static gallery_format %}

{% block title %}{% translate "Check a file" %} · {{ link.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'sharing/check.css' %}">
  <script type="module" src="{% static 'sharing/check.js' %}"></script>
{% endblock %}

{% block body %}
  {% include "sharing/partials/masthead.html" %}
  <main class="container check">
    <a class="text-link" href="{% url 'gallery' link.slug %}?cursor=">
      <svg class="icon" aria-hidden="true"><use href="#icon-back"/></svg>{{ link.title }}
    </a>
    <h1>{% translate "Check a file" %}</h1>
    <p>{% translate "Find out whether a file is one of this gallery’s originals, unchanged since it was received. This doesn’t prove when, where or how it was taken." %}</p>

    {% if match %}
      <div class="result result-match" role="status">
        <svg class="icon" aria-hidden="true"><use href="#icon-shield"/></svg>
        <h2>{% translate "This file is one of the originals" %}</h2>
        <img src="{{ match.thumbnail_url }}" alt="{{ match.description }}">
        <p>{% blocktranslate with time=received_at|format_date_time %}It is unchanged since it was received on <span class="timestamp">{{ time }} UTC</span>.{% endblocktranslate %}</p>
      </div>
    {% elif form.is_valid %}
      <div class="result result-mismatch" role="status">
        <svg class="icon" aria-hidden="true"><use href="#icon-alert"/></svg>
        <h2>{% translate "This file is not one of the originals" %}</h2>
        <p>{% translate "A marked-up, converted or resized copy doesn’t match. Email and messaging apps often resize photos." %}</p>
      </div>
    {% endif %}

    <label id="file-picker" class="file-picker" hidden>
      <input type="file">
      <svg class="icon" aria-hidden="true"><use href="#icon-image"/></svg>
      <strong class="idle-text">{% translate "Choose a photo or video" %}</strong>
      <strong class="busy-text">{% translate "Checking…" %}</strong>
      <span class="detail">{% translate "The file stays on your device. Only its fingerprint is sent." %}</span>
    </label>
    <p id="file-error" class="field-error" role="alert" hidden>{% translate "Your browser could not read this file. Enter its fingerprint instead." %}</p>

    <form id="fingerprint-form" class="field" method="get">
      <label for="sha256">{% translate "SHA-256 fingerprint of the file" %}</label>
      <div class="field-row">
        <input id="sha256" name="sha256" value="{{ form.sha256.value|default:'' }}" autocomplete="off" autocapitalize="off" spellcheck="false" required
               aria-describedby="sha256-hint" {% if form.errors %}aria-invalid="true" autofocus{% endif %}>
        <button class="button button-secondary">{% translate "Check" context "verify a file" %}</button>
      </div>
      {% if form.errors %}<p class="field-error" role="alert">{% translate "A fingerprint has 64 characters, from 0 to 9 and A to F." %}</p>{% endif %}
      <p id="sha256-hint" class="detail">{% blocktranslate %}To get it yourself, run <code>Get-FileHash</code> on Windows or <code>shasum -a 256</code> on a Mac.{% endblocktranslate %}</p>
    </form>
  </main>
{% endblock %}
