{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }}</title>
    <style nonce="{{ request.csp_nonce }}">
      body { display: grid; place-items: center; box-sizing: border-box; min-height: 100dvh; margin: 0; padding: 16px; background: #f3f6fa; }
      main { max-width: 360px; padding: 40px clamp(20px, 6vw, 40px); border: 1px solid #d3ddea; border-radius: 16px; background: #ffffff; font: 16px/1.45 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif; text-align: center; text-wrap: balance; }
      svg { width: 30px; padding: 17px; border-radius: 50%; background: #e7edf5; fill: none; stroke: #0b5fd0; stroke-width: 1.6; stroke-linecap: round; }
      h1 { margin: 14px 0 12px; color: #06142a; font-size: 24px; line-height: 1.2; }
      p { margin: 0; color: #2b3c52; }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7.5V13m0 3.4v.1"/></svg>
      <h1>{{ title }}</h1>
      <p>{{ hint }}</p>
    </main>
  </body>
</html>
