<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stillpond</title>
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

      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }

      /*
       * A covered screen keeps its layout, as it does on a phone. Under the navigator's
       * `display: none`, FlashList measures each row as zero and so builds all of them.
       * https://github.com/Shopify/flash-list/issues/2231
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* In a wide window the body is the phone's screen. `contain` keeps dialogs inside it. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          color-scheme: light dark;
          background: light-dark(#e6f2f0, #0b131d);
        }

        body {
          contain: strict;
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 12px 48px rgb(20 31 45 / 25%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
