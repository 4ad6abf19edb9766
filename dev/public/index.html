<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Gesture Handler 3 resets a sortable row's `pan-y` to `none` in a browser, so a swipe over it cannot scroll. */
      [style*='touch-action: none'] {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
