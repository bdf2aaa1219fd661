{% extends "share_page.html" %}

{% block badge %}
<p class="badges">
  <span class="badge success">✓ {{ "share_page.checked" | translate_key }}</span>
  {% if workshop.rating_count %}
  <span class="badge">
    <span class="star">★</span>
    {{ format_decimal(workshop.rating_avg, "0.0", locale) }} ({{ workshop.rating_count }})
  </span>
  {% endif %}
</p>
{% endblock %}

{% block content %}
{% if workshop.description %}
<p class="multiline">{{ workshop.description }}</p>
{% endif %}
{% endblock %}
