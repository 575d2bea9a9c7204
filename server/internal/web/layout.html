<!doctype html>
<html lang="ar" dir="rtl">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#08222E">
  <meta name="robots" content="noindex">
  <title>{{template "title" .}}</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/page.css">
  {{- block "head" .}}{{end}}
</head>
<body>
  <header><img src="/static/logo.svg" alt="" width="38" height="38">لمّاح</header>
  <main>
    <h1>{{template "title" .}}</h1>
    {{template "content" .}}
  </main>
</body>
</html>
