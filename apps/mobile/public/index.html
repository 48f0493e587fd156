<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0A0A0A" />
    <meta name="description" content="Homes for rent and for sale in Thailand. หาบ้านเช่าและบ้านขายในประเทศไทย" />
    <title>Haabaan</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Haabaan needs JavaScript. หาบ้านต้องใช้ JavaScript</noscript>
    <div id="root"><img src="/icon.svg" alt="Haabaan" width="96" height="96" style="margin: auto" /></div>
  </body>
</html>
