<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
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
        max-width: 480px;
        margin: 0 auto;
      }
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, a vertical drag scrolls the page while the whole map shows. */
      [data-testid="map-canvas"]:has(
          [aria-label="تصغير الخريطة"][aria-disabled="true"]
        )
        [role="img"] {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
