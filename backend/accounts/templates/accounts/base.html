<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <meta name="robots" content="noindex">
    <title>{{ text.title }}</title>
  </head>
  {# Styles are inline because mail clients drop style sheets. #}
  <body style="margin: 0; background: #000">
    <div style="max-width: 360px; margin: 0 auto; padding: 72px 20px; background: #000; color: #d9d9d9; font: 16px/1.5 system-ui, sans-serif; text-align: center">
      <p style="margin: 0; color: #c084fc; font-size: 20px; font-weight: 700">Hirelight</p>
      <h1 style="margin: 16px 0; color: #fff; font-size: 28px; line-height: 1.3">{{ text.title }}</h1>
      <p>{% block introduction %}{% endblock %}</p>
      <a href="{% block button_url %}{% endblock %}" style="display: block; margin: 28px 0; padding: 14px 20px; border: 2px solid #a855f7; border-radius: 28px; background: #190d25; color: #fff; font-size: 18px; font-weight: 600; text-decoration: none">{{ text.button }}</a>
      {% block details %}{% endblock %}
    </div>
  </body>
</html>
