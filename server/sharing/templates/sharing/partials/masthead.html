{% load i18n gallery_format %}
<header class="masthead">
  <div class="container">
    {% if team.logo_key %}
      <img class="company-logo" src="{% url 'gallery-logo' link.slug %}" alt="" height="44">
    {% else %}
      <span class="company-initials" aria-hidden="true">{{ team.name|format_initials }}</span>
    {% endif %}
    <div class="masthead-text">
      <span class="company-name">{{ team.name }}</span>
      {% if link.expires_at %}
        <p class="detail">{% blocktranslate with date=link.local_expires_at|format_long_date %}Available until {{ date }}{% endblocktranslate %}</p>
      {% endif %}
    </div>
  </div>
</header>
