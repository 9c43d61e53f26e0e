{% extends "sharing/base.html" %}
{% load i18n %}

{% block body %}
  <main class="centered">
    <form class="notice card" method="post" action="{% url 'gallery' slug %}">
      <span class="notice-icon"><svg class="icon" aria-hidden="true"><use href="#icon-lock"/></svg></span>
      <h1>{% translate "This gallery is private" %}</h1>
      <p>{% translate "Enter the password that the sender gave you." %}</p>
      <div class="field">
        <label for="password">{% translate "Password" %}</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required autofocus
               {% if error %}aria-invalid="true" aria-describedby="password-error"{% endif %}>
        {% if error %}<p id="password-error" class="field-error" role="alert">{{ error }}</p>{% endif %}
      </div>
      <button class="button button-primary">{% translate "View photos" %}</button>
    </form>
  </main>
{% endblock %}
