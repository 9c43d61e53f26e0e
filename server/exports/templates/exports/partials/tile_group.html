<div{% if tiles|length == 2 %} class="pair"{% endif %}>
  {% for tile in tiles %}{% include "exports/partials/tile.html" %}{% endfor %}
</div>
