{% load i18n %}
{% if excluded_files or excluded_captures or export.excluded_internal_count %}
  <h2>{% translate "Excluded from this export" %}</h2>
{% endif %}
{% if export.excluded_internal_count %}
  <p>
    {% blocktranslate trimmed count count=export.excluded_internal_count %}
      {{ count }} team-only photo is left out.
    {% plural %}
      {{ count }} team-only photos are left out.
    {% endblocktranslate %}
  </p>
{% endif %}
{% if excluded_captures %}
  <p>
    {% blocktranslate trimmed count count=excluded_captures|length %}
      {{ count }} photo had not been uploaded when this export was made.
    {% plural %}
      {{ count }} photos had not been uploaded when this export was made.
    {% endblocktranslate %}
  </p>
  <ul class="rows">
    {% for description in excluded_captures %}<li>{{ description }}</li>{% endfor %}
  </ul>
{% endif %}
{% if excluded_files %}
  <ul class="rows">
    {% for file in excluded_files %}
      <li>{{ file.name }}<p class="detail">{{ file.reason.label }}</p></li>
    {% endfor %}
  </ul>
{% endif %}

<h2>{% translate "Photo list" %}</h2>
<ul class="links full-width">
  <li>
    <a href="manifest.csv">manifest.csv</a>
    <p class="detail">{% translate "A spreadsheet with the time, location, author, caption, tags and SHA-256 of each original." %}</p>
  </li>
</ul>
