<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fbf4ea" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1d1310" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fraunces.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Fraunces;
        src: url(/fraunces.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The screens scroll, not the page. The colors show until the script has run. */
      body {
        overflow: hidden;
        background: #fbf4ea;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1d1310;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Cake Market needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
