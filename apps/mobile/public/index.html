<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ECEDEF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121316" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/api/v1/chain/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/api/v1/chain/icons/icon-192.png" />
    <title>Salon</title>
    <style>
      html, body, #root { height: 100%; }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#ecedef, #121316);
        font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
        -webkit-tap-highlight-color: transparent;
      }
      #root { display: flex; }
      :focus-visible { outline: 2px solid var(--accent, currentcolor); outline-offset: -2px; }
      [lang="ja"] { word-break: auto-phrase; }
      #root :is(.maplibregl-ctrl-scale, .maplibregl-ctrl-attrib, .maplibregl-ctrl-attrib a) {
        color: light-dark(#16171b, #f1f2f4);
        border-color: currentcolor;
        background: light-dark(#ffffff, #1e2025);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. このアプリにはJavaScriptが必要です。</noscript>
    <div id="root"></div>
  </body>
</html>
