<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Brimful</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }

      #root {
        display: flex;
      }

      /* A phone keeps the layout of a covered screen, and with it the scroll position of a list. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* On a phone, measureLayout ignores the scroll offset, which dragging a row relies on. */
      div[data-testid='reorderable-list'] {
        position: static;
        transform: none;
      }

      /* A browser would otherwise cancel a touch drag in favor of scrolling. */
      [aria-label^='Reorder '] {
        touch-action: none !important;
      }

      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }

      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
