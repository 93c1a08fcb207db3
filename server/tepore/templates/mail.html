<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language.is_right_to_left else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 16px; font: 16px/1.5 sans-serif">
    <div
      style="
        max-width: 420px;
        margin: auto;
        padding: 24px;
        border-radius: 26px;
        background: #201f55;
        color: #ffffff;
        word-break: break-word;
      "
    >
      <p style="margin-top: 0; font-size: 20px; font-weight: bold; color: #a79bff">Tepore</p>
      <p>{{ introduction }}</p>
      <p style="margin: 16px 0; font-size: 32px; font-weight: bold; line-height: 1.25"><bdi>{{ highlight }}</bdi></p>
      {% for text in more_highlights %}
      <p style="margin: 4px 0; font-weight: bold"><bdi>{{ text }}</bdi></p>
      {% endfor %}
      <p>{{ instructions }}</p>
      {% if link %}
      <a
        href="{{ link }}"
        style="
          display: block;
          padding: 14px;
          border-radius: 26px;
          background: #6552f5;
          color: #ffffff;
          font-weight: bold;
          text-align: center;
          text-decoration: none;
        "
        >{{ link_label }}</a
      >
      <p>{{ link_help }}</p>
      {% endif %}
      <p style="margin-bottom: 0; font-size: 14px; color: #b4aee6">{{ footer }}</p>
    </div>
  </body>
</html>
