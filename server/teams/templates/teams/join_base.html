{% load static %}<!doctype html>
<html lang="{{ LANGUAGE_CODE }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="theme-color" content="#010914">
    <title>{% block title %}Field Job Photo{% endblock %}</title>
    <link rel="icon" href="{% static 'teams/app-icon.svg' %}">
    <link rel="stylesheet" href="{% static 'teams/join.css' %}">
  </head>
  <body>
    <main>
      <header>
        <img src="{% static 'teams/app-icon.svg' %}" alt="" width="48" height="48">
        Field Job Photo
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
