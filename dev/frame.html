<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tailslate preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 24px;
        background: #2a2a2c;
        color: #fff;
        color-scheme: dark;
        accent-color: #fe954a;
        font:
          14px/1.8 system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        align-items: flex-start;
        gap: 24px;
      }
      aside {
        flex: 0 0 300px;
      }
      fieldset {
        margin: 0 0 12px;
        border: 1px solid #403f3f;
        border-radius: 12px;
      }
      label {
        display: block;
      }
      iframe {
        flex: none;
        border: 10px solid #000;
        border-radius: 32px;
        background: #000;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./frame.jsx"></script>
  </body>
</html>
