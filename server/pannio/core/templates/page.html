<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#213ea7" />
    <meta property="og:site_name" content="Pannio" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ message }}" />
    <title>{{ title }} · Pannio</title>
    <style nonce="{{ nonce }}">
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="brand">Pannio</p>
      <h1>{{ title }}</h1>
      <p>{{ message }}</p>
      {% block badge %}{% endblock %}
    </header>
    <main>
      {% block content %}{% endblock %} {% for label, url in links %}
      <a class="button" href="{{ url }}">{{ label }}</a>
      {% endfor %} {% block footer %}{% endblock %}
    </main>
    <script nonce="{{ nonce }}">
      for (const link of document.querySelectorAll('a[href^="{{ app_url_scheme }}:"]')) {
        link.href += location.hash;
      }
    </script>
  </body>
</html>
