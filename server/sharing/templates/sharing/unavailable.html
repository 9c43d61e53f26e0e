{% extends "sharing/base.html" %}
{% load i18n %}

{% block body %}
  <main class="centered">
    <div class="notice card">
      <span class="notice-icon"><svg class="icon" aria-hidden="true"><use href="#icon-unlink"/></svg></span>
      <h1>{% translate "This link is no longer available." %}</h1>
      <p>{% translate "Ask the sender for a new one." %}</p>
    </div>
  </main>
{% endblock %}
