<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Wheypoint</title>
    <link rel="icon" href="/favicon.png" />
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
      /* Browsers scroll an `overflow: hidden` box to a field that takes focus while its sheet slides in. */
      [role="dialog"] > div {
        overflow: clip !important;
      }
      /* A phone's text input has no focus ring and no minimum width. */
      input[dir="auto"],
      textarea {
        min-width: 0;
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its size, as on a phone. At zero size a FlashList mounts every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* On a phone, a vertical drag that starts on a chart or a swipeable row scrolls the screen. */
      [style*="touch-action"]:is([role="img"], :has(> [role="button"])) {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
