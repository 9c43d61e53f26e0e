{% load i18n %}{% get_current_language as language_code %}<!doctype html>
<html lang="{{ language_code }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>Field Job Photo</title>
  </head>
  {# Mail clients drop style sheets and most layout properties, hence tables and inline styles. #}
  <body style="margin: 0; background: #f3f6fa">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f3f6fa">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding: 20px 28px; border-radius: 12px 12px 0 0; border-bottom: 3px solid #2f8cff; background: #06142a; color: #ffffff; font-size: 18px; font-weight: 700">
                Field Job Photo
              </td>
            </tr>
            <tr>
              <td style="padding: 28px; border: 1px solid #d3ddea; border-top: 0; border-radius: 0 0 12px 12px; background: #ffffff; color: #2b3c52; font-size: 16px; line-height: 24px">
                <h1 style="margin: 0 0 12px; color: #06142a; font-size: 24px; line-height: 30px">{% block heading %}{% endblock %}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 28px 0; color: #52647b; font-size: 13px; line-height: 20px">
                {% block footer %}{% endblock %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
