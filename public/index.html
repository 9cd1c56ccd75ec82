<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f3efe6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#181512" media="(prefers-color-scheme: dark)" />
    <title>Hat Mockup</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <!-- The app waits for CanvasKit, so it downloads beside the script and not after it. -->
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f3efe6;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #181512;
        }
      }
      #root {
        display: flex;
      }
      /* The navigator takes covered screens out of the layout. A list there would measure its rows as having no
         height, and mount every one of them in trying to fill itself. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* A field that takes the focus brings its label and its error into view. */
      input,
      textarea {
        scroll-margin-block: 32px 64px;
      }
      #root:empty::before {
        content: "";
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 20px;
        background: url("/icons/192.png") center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Hat Mockup needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
