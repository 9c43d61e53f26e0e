{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }}</title>
    <style nonce="{{ request.csp_nonce }}">
      body { margin: 32vh 24px 0; color: #06142a; font: 16px/1.45 system-ui, sans-serif; text-align: center; }
      h1 { margin: 0 0 8px; font-size: 26px; line-height: 1.2; }
      p { margin: 0; color: #52647b; }
    </style>
  </head>
  <body>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ hint }}</p>
    </main>
  </body>
</html>
