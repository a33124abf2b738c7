<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0A1834" />
    <title>Pickleball Scoreboard</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0a1834;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Browsers offer service workers only over HTTPS or on localhost.
      if ('serviceWorker' in navigator)
        addEventListener('load', () =>
          navigator.serviceWorker
            .register('/sw.js')
            .catch((error) => console.warn('The app will not open offline.', error)),
        );
    </script>
  </body>
</html>
