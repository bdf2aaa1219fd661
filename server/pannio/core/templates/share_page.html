{% extends "page.html" %}

{% block footer %}
<section class="card">
  <h2>{{ "share_page.about_title" | translate_key }}</h2>
  <p class="muted">{{ "share_page.about" | translate_key }}</p>
  {% if settings.app_store_url %}
  <a class="button secondary" href="{{ settings.app_store_url }}">App Store</a>
  {% endif %}
  {% if settings.play_store_url %}
  <a class="button secondary" href="{{ settings.play_store_url }}">Google Play</a>
  {% endif %}
</section>
<footer>
  <a href="{{ settings.privacy_policy_url }}">{{ "share_page.privacy_policy" | translate_key }}</a>
  <a href="{{ settings.legal_notice_url }}">{{ "share_page.legal_notice" | translate_key }}</a>
</footer>
{% endblock %}
