<ul class="links">
  {% for link in links %}
    <li>
      <a href="{{ link.path|urlencode }}">{{ link.label }}</a>
      <p class="detail">{{ link.detail }}</p>
    </li>
  {% endfor %}
</ul>
