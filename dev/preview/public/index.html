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
      /* react-native-web ignores `thumbColor` while a switch is on, and never mirrors the thumb. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      [dir='rtl'] div:has(> input[role='switch']) {
        direction: ltr;
        transform: scaleX(-1);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
