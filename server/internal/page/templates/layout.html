<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{template "title" .}} · Wetside</title>
<link rel="icon" href="/static/logo.svg">
<link rel="stylesheet" href="/static/page.css">
{{block "head" .}}{{end}}
</head>
<body>
<header class="hero">
  <div class="column">
    <p class="brand"><img src="/static/logo.svg" alt="" width="36" height="36">Wetside</p>
    <h1>{{block "heading" .}}{{template "title" .}}{{end}}</h1>
    {{template "introduction" .}}
  </div>
</header>
<main class="column">{{template "content" .}}</main>
<footer class="column">
  <p>Wetside is a darkroom timer for developing film.</p>
  <nav aria-label="Legal">
    <a href="/privacy">Privacy</a>
    <a href="/terms">Terms</a>
    <a href="/delete-account">Delete account</a>
  </nav>
</footer>
</body>
</html>
