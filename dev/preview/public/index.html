<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Kavua preview</title>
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
      * {
        scrollbar-width: none;
      }
      /* Draws react-native-web's switch as a phone does, mirrored in Hebrew. */
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
        > div:nth-child(1) {
          height: 100%;
          border-radius: 14px !important;
        }
        > div:nth-child(2) {
          inset-inline: 2px auto !important;
          top: 2px;
          width: 24px !important;
          height: 24px !important;
          margin: 0 !important;
          background-color: white !important;
          box-shadow: none;
        }
        &:has(:checked) > div:nth-child(2) {
          inset-inline: 22px auto !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
