{{define "title"}}{{if .IsEnrolment}}مفتاح مرور جديد{{else}}الدخول بمفتاح المرور{{end}}{{end}}
{{define "head"}}
  <link rel="stylesheet" href="/static/passkey.css">
  <script type="module" src="/static/passkey.js"></script>
{{- end}}
{{define "content"}}
<p>
  {{if .IsEnrolment}}ينحفظ في جوالك، وبعدها يصير دخولك بالبصمة أو الوجه بدل رمز الإيميل.
  {{else}}بالبصمة أو الوجه أو رمز الجوال، وبدون كتابة إيميل.{{end}}
</p>
<button id="start" class="button" type="button" data-ceremony-id="{{.CeremonyID}}" data-options="{{.Options}}">متابعة</button>
<a id="return" class="button secondary" href="{{.CancelURL}}">الرجوع للتطبيق</a>
<small>بصمتك ووجهك ما يطلعون من جوالك.</small>
{{end}}
