<!doctype html>
<!--
  Chromium puts off the switch to a new service worker when a page asks the old one for a file at that moment, as the
  app does while it draws hats. This page asks for nothing.
-->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Hat Mockup</title>
  </head>
  <body
    style="
      margin-top: 45vh;
      text-align: center;
      font-family: system-ui;
      background: light-dark(#f3efe6, #181512);
    "
  >
    Updating…
    <script type="module">
      const reopen = () => location.replace("/");
      // If another tab holds up the switch, the old version opens and offers the update again.
      setTimeout(reopen, 15_000);
      navigator.serviceWorker.addEventListener("controllerchange", reopen);
      const registration = await navigator.serviceWorker.getRegistration();
      if (registration?.waiting) registration.waiting.postMessage({ type: "SKIP_WAITING" });
      else reopen();
    </script>
  </body>
</html>
