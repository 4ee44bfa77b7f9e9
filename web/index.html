<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' blob: data:; font-src 'self' data:; media-src 'none'; frame-src 'none'; object-src 'none'"
    />
    <meta name="theme-color" content="#ffffff" />
    <link rel="icon" href="./icon.svg" />
    <link rel="manifest" href="./manifest.json" />
    <title>성경 연구 노트</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
