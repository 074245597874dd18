<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#090b0f" />
    <title>Dailies: book UK film, TV and event crew</title>
    <meta
      name="description"
      content="See who’s free, pencil them and pay by card. Free for crew, who keep their full rate."
    />
    <meta property="og:type" content="website" />
    <meta property="og:locale" content="en_GB" />
    <meta property="og:site_name" content="Dailies" />
    <meta property="og:title" content="Dailies: book UK film, TV and event crew" />
    <meta
      property="og:description"
      content="See who’s free, pencil them and pay by card. Free for crew, who keep their full rate."
    />
    <meta property="og:image" content="/link-preview.png" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <meta
      property="og:image:alt"
      content="Suggested crew for a job, with who is free on each day"
    />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/apple-touch-icon.png" sizes="180x180" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Dailies needs JavaScript. Please turn it on and reload this page.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
