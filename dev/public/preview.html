<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Foldwell</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* Focusing an input would scroll an overflow: hidden ancestor, such as an opening sheet. */
      [style*="overflow: hidden"] {
        overflow: clip !important;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      body:has(> iframe) {
        display: grid;
        place-items: center;
        background: linear-gradient(160deg, #0e1a4b, #2447d0);
      }
      body > iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 24px 64px #0006;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // On a wide window the app runs in a frame, so that it measures a phone-sized window.
      const MAX_PHONE_WIDTH = 500
      if (window.innerWidth > MAX_PHONE_WIDTH) {
        const frame = document.createElement("iframe")
        Object.assign(frame, { src: location.href, title: "Foldwell" })
        document.body.replaceChildren(frame)
      } else {
        const script = document.createElement("script")
        script.src = "/dev/index.bundle?platform=web&dev=true&hot=false"
        document.body.append(script)
      }
    </script>
  </body>
</html>
