<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Outdoor Safety preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <!-- Expo inserts the phone's bundle before the body's closing tag, so this file omits it. -->
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=false" defer></script>
