<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Twofoil test couple</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 16px;
        background: light-dark(#e9e4db, #25222b);
        color-scheme: light dark;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      figure {
        margin: 0;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 80px);
        border: 0;
        border-radius: 32px;
        box-shadow: 0 8px 32px #0004;
      }
    </style>
  </head>
  <body>
    <p id="status">Signing in the test couple…</p>
    <script type="module" src="couplePage.mjs"></script>
  </body>
</html>
