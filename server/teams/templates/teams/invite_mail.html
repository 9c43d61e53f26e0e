{% extends "common/mail_base.html" %}
{% load i18n %}

{% block heading %}{% blocktranslate %}Join {{ team_name }}{% endblocktranslate %}{% endblock %}

{% block content %}
  <p style="margin: 0 0 12px">
    {% blocktranslate %}{{ inviter_name }} invited you to {{ team_name }} on Field Job Photo.{% endblocktranslate %}
  </p>
  <p style="margin: 0">{% include "teams/role_description.txt" %}</p>
  <a href="{{ invite.url }}" style="display: block; margin: 24px 0; padding: 14px 16px; border-radius: 12px; background: #0b5fd0; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{% translate "Accept the invite" %}</a>
  <p style="margin: 0; color: #52647b; font-size: 13px; line-height: 20px">
    {% translate "Open this link on your phone, or paste it into the app:" %}<br>
    <a href="{{ invite.url }}" style="color: #0b5fd0; word-break: break-all">{{ invite.url }}</a>
  </p>
{% endblock %}

{% block footer %}
  {% blocktranslate %}The invite is for {{ email }} only and expires in {{ lifetime_days }} days.{% endblocktranslate %}
  {% translate "Not expecting it? You can ignore this email." %}
{% endblock %}
