<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <!-- A browser's translator would send the names and text on screen to its vendor. -->
    <meta name="google" content="notranslate" />
    <meta name="theme-color" content="#f4f4f5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#08080d" media="(prefers-color-scheme: dark)" />
    <title>Satchel</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4f4f5;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #08080d;
          color: #f3f4f6;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Satchel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
