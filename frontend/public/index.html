<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F1E3D3" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f1e3d3;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      #starting {
        margin: auto;
        color: #1b4d3e;
        font-size: 1.0625rem;
        line-height: 1.4;
        text-align: center;
      }
      :where(:focus-visible) {
        outline: 3px solid #1b4d3e;
        outline-offset: 2px;
      }
      /* See components/taps/useSettling.js. */
      body [data-settling] * {
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Kidney Care needs JavaScript.</noscript>
    <div id="root"><p id="starting" role="status">Kidney Care is loading…</p></div>
  </body>
</html>
