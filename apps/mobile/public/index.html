<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#123F2E" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #f7faf8;
      }
      #root {
        display: flex;
      }
      /* On poor signal the first download takes many seconds. */
      #root:empty::before {
        content: '';
        width: 36px;
        height: 36px;
        margin: auto;
        border: 4px solid #e4f5ec;
        border-top-color: #0f7a3d;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Aplikasi ini memerlukan JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
