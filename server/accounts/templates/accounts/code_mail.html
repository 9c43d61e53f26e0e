{% extends "common/mail_base.html" %}
{% load i18n %}

{% block heading %}{% translate "Your sign-in code" %}{% endblock %}

{% block content %}
  <p style="margin: 0">{% translate "Enter this code in the app to sign in." %}</p>
  <p style="margin: 20px 0; padding: 20px 0 20px 8px; border-radius: 12px; background: #e7edf5; color: #06142a; font-size: 36px; font-weight: 700; letter-spacing: 8px; line-height: 40px; text-align: center">{{ code }}</p>
  <p style="margin: 0; color: #52647b; font-size: 14px; line-height: 20px">
    {% blocktranslate %}It works once and expires in {{ lifetime_minutes }} minutes.{% endblocktranslate %}
  </p>
{% endblock %}

{% block footer %}
  {% translate "Didn’t ask for a code? You can ignore this email. Never give the code to anyone." %}
{% endblock %}
