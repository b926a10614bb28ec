<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Heartwood</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        color-scheme: light dark;
        background: #99949a;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        margin: 0 auto;
      }
      @media (min-width: 431px) {
        #root {
          width: 390px;
        }
      }
      /* As on a phone, a covered screen keeps its layout, and so its lists keep their place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone, a drag that the pager does not want scrolls the page. */
      [data-testid='detail'] * {
        touch-action: pan-y !important;
      }
      /* A phone draws neither scroll tracks nor a ring around the field being typed in. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
