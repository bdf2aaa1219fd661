<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ message }}" />
    <title>{{ title }} · Pannio</title>
    <style nonce="{{ nonce }}">
      body {
        display: grid;
        grid-template-columns: minmax(0, 26rem);
        place-content: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 16px;
        background: linear-gradient(#213ea7, #2f58ee);
        font: 1rem/1.45 system-ui, sans-serif;
      }
      header { margin: 0 8px 16px; color: #fff; font-size: 1.9rem; font-weight: 800; }
      main { padding: 24px; border-radius: 28px; background: #fff; overflow-wrap: anywhere; }
      h1 { margin: 0; color: #171c30; font-size: 1.4rem; line-height: 1.25; }
      p { margin: 8px 0 20px; color: #555e74; }
      a {
        display: block;
        margin-top: 12px;
        padding: 16px;
        border-radius: 16px;
        background: #eaeeff;
        color: #213ea7;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
      a:first-of-type { background: #213ea7; color: #fff; }
    </style>
  </head>
  <body>
    <header>Pannio</header>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ message }}</p>
      {% for label, url in links %}<a href="{{ url }}">{{ label }}</a>{% endfor %}
    </main>
    <script nonce="{{ nonce }}">
      for (const link of document.querySelectorAll('a[href^="{{ app_url_scheme }}:"]')) {
        link.href += location.hash;
      }
    </script>
  </body>
</html>
