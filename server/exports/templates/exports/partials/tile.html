{% load i18n %}
<figure>
  {% if tile.is_video %}
    <video src="{{ tile.original_path|urlencode }}" controls preload="metadata"></video>
  {% else %}
    <a href="{{ tile.display_path|urlencode }}">
      <img src="{{ tile.display_path|urlencode }}" alt="{{ tile.caption|truncatechars:120|default:_('Photo') }}" loading="lazy" decoding="async">
    </a>
  {% endif %}
  <figcaption>
    <p class="caption">{{ tile.caption }}</p>
    <p class="detail facts">{% for detail in tile.details %}<span>{{ detail }}</span> {% endfor %}</p>
    {% if tile.tags %}
      <p class="detail tags">{% for tag in tile.tags %}<span>{{ tag }}</span> {% endfor %}</p>
    {% endif %}
    {% if tile.is_internal %}<p class="detail internal">{% translate "Team only" %}</p>{% endif %}
    {% if tile.is_video or tile.display_path != tile.original_path %}
      <p class="detail"><a href="{{ tile.original_path|urlencode }}">{% translate "Original" %}</a></p>
    {% endif %}
    {% for path in tile.audio_paths %}
      <audio src="{{ path|urlencode }}" controls preload="none"></audio>
    {% endfor %}
  </figcaption>
</figure>
