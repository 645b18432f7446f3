<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Sign in to SumTick</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='landing.css') }}">
    <script type="module" src="{{ url_for('static', filename='landing.js') }}"></script>
  </head>
  <body>
    <main>
      <div class="card hero">
        <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="120" height="120">
        <h1>Sign in to SumTick</h1>
        <p id="instructions" hidden>One more tap and you’re in.</p>
        <p id="missing-token" hidden>
          Part of this link is missing. Open it from the email again, or use the code.
        </p>
        <noscript><p>This link needs JavaScript. Use the code instead.</p></noscript>
      </div>
      <a id="app-link" class="button" href="{{ app_link_base }}" hidden>Open SumTick</a>
      <div class="card">
        <h2>SumTick is on another device?</h2>
        <p>Type the 8-digit code from the same email into the app’s sign-in screen.</p>
      </div>
    </main>
  </body>
</html>
