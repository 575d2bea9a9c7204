{{define "head"}}{{template "landing_head" .}}{{end}}

{{define "title"}}
  {{- if eq .LinkStatus "open"}}وصلك اختبار توافق
  {{- else if eq .LinkStatus "expired"}}انتهت مدة الرابط
  {{- else}}هالاختبار اكتمل{{end -}}
{{end}}

{{define "description"}}
  {{- if eq .LinkStatus "open"}}12 عبارة في دقيقتين. كل واحد يجاوب لحاله، وتشوفون سوا وش يجمعكم ووش يستاهل جلسة.
  {{- else if eq .LinkStatus "expired"}}الرابط يشتغل 7 أيام بس. اللي أرسله لك يقدر يرسل رابط جديد.
  {{- else}}الرابط لشخص واحد بس. إذا الإجابات إجاباتك، تفاصيله عندك في لمّاح.{{end -}}
{{end}}

{{define "content"}}
<img class="badge" src="/static/compatibility.svg" alt="">
<p>{{template "description" .}}</p>
{{if ne .LinkStatus "expired"}}<a class="button" href="lammah://test/{{.Code}}">فتح الاختبار في لمّاح</a>{{end}}
{{if eq .LinkStatus "open"}}
<small>إجاباتك ما يشوفها الطرف الثاني.</small>
<section class="card">
  <h2>ما عندك لمّاح؟</h2>
  <p>بعد تنزيل التطبيق، نفس الرابط يفتح الاختبار. وينفع لصقه في تبويب «التوافق».</p>
  {{template "store_links" .}}
  <div class="copyable"><bdi id="copy-source">{{.PageURL}}</bdi>{{template "copy_button"}}</div>
</section>
{{end}}
{{end}}
