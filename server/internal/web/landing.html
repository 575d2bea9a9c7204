{{/* The parts that the landing pages share. A page defines "title" and "description". */}}
{{define "landing_head"}}
  <link rel="stylesheet" href="/static/landing.css">
  <script type="module" src="/static/landing.js"></script>
  <meta name="description" content="{{template "description" .}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="لمّاح">
  <meta property="og:locale" content="ar_AR">
  <meta property="og:title" content="{{template "title" .}}">
  <meta property="og:description" content="{{template "description" .}}">
  <meta property="og:url" content="{{.PageURL}}">
  <meta property="og:image" content="{{.BaseURL}}/static/link_preview.png">
  <meta name="twitter:card" content="summary">
{{- end}}

{{define "store_links"}}
  {{- if or .AppStoreURL .PlayStoreURL}}
  <div class="stores">
    {{- with .AppStoreURL}}<a class="button secondary" href="{{.}}">App Store</a>{{end}}
    {{- with .PlayStoreURL}}<a class="button secondary" href="{{.}}">Google Play</a>{{end}}
  </div>
  {{- end}}
{{end}}

{{define "copy_button"}}<button id="copy" type="button" aria-live="polite" data-copied-label="تم النسخ">نسخ</button>{{end}}
