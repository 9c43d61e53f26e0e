{% load i18n l10n gallery_format %}
<figure class="tile">
  {% if tile.thumbnail_url %}
    <a class="tile-media" href="{{ tile.playback_url|default:tile.preview_url }}"
       data-preview-url="{{ tile.preview_url }}" data-playback-url="{{ tile.playback_url }}"
       data-width="{{ tile.width|unlocalize }}" data-height="{{ tile.height|unlocalize }}"
       data-details="{{ tile.taken_at|format_date_time }} · {{ tile.author_name }}">
      <picture>
        {% if is_paired %}
          {# On a large screen, a paired tile is wider than its thumbnail. min-height excludes phones in landscape. #}
          <source media="(min-width: 720px) and (min-height: 480px)" srcset="{{ tile.preview_url }}">
        {% endif %}
        <img src="{{ tile.thumbnail_url }}" alt="{{ tile.description }}" loading="lazy" decoding="async">
      </picture>
      {% if badge %}<span class="badge badge-stage">{{ badge }}</span>{% endif %}
      {% if tile.duration_s %}
        <span class="badge badge-video"><svg class="icon" aria-hidden="true"><use href="#icon-play"/></svg>{{ tile.duration_s|format_duration }}</span>
      {% endif %}
    </a>
  {% else %}
    <div class="tile-media tile-placeholder detail">
      <svg class="icon" aria-hidden="true"><use href="#icon-image"/></svg>{% translate "No preview yet" %}
    </div>
  {% endif %}
  <figcaption>
    <div class="tile-text">
      {% if tile.caption %}<p class="tile-caption" dir="auto">{{ tile.caption }}</p>{% endif %}
      <p class="detail">{% if section.is_day %}{{ tile.taken_at|format_time }}{% else %}{{ tile.taken_at|format_date_time }}{% endif %}</p>
    </div>
    {% if tile.downloads|length == 1 %}
      <a class="icon-button" href="{{ tile.downloads.0.url }}" data-download-label="{% translate 'Download' %}" aria-label="{% translate 'Download' %}: {{ tile.description }}">
        <svg class="icon" aria-hidden="true"><use href="#icon-download"/></svg>
      </a>
    {% else %}
      <details class="menu" name="downloads">
        <summary class="icon-button" aria-label="{% translate 'Download' %}: {{ tile.description }}">
          <svg class="icon" aria-hidden="true"><use href="#icon-download"/></svg>
        </summary>
        <div class="menu-items">
          {% for download in tile.downloads %}
            <a href="{{ download.url }}" data-download-label="{{ download.label }}">{{ download.label }}</a>
          {% endfor %}
        </div>
      </details>
    {% endif %}
  </figcaption>
</figure>
