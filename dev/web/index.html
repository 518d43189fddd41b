<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Launchtally</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <template>
      <div class="wide-layout">
        <div class="phone">
          <iframe title="Launchtally" src="/?insets"></iframe>
        </div>
        <aside id="panel" aria-label="Development panel"></aside>
      </div>
    </template>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
