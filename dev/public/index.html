<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>لمّاح</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #020406;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* These rules give the browser a phone's layout behavior. */
      * {
        scrollbar-width: none;
      }
      svg {
        flex-shrink: 0;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
