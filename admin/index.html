<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/src/assets/companion.svg" type="image/svg+xml" />
    <title>Stillpond</title>
  </head>
  <body>
    <noscript>Please turn on JavaScript to use Stillpond’s console.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
