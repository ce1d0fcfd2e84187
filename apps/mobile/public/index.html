<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F4F6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <title>Earthworks Log</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f4f4f6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #000000;
        }
      }
      /* The app scrolls its own views, and a pull at the top must not reload a half-filled form. */
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* The router collapses a covered screen. A list in it would measure its rows as 0 high, and lose its place. */
      [aria-hidden='true'][style*='display: none']:has([data-testid='list']) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Earthworks Log needs JavaScript. Turn it on in the browser’s settings.</p>
      <p lang="fi">Earthworks Log tarvitsee JavaScriptin. Ota se käyttöön selaimen asetuksista.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
