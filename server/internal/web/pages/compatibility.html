{{define "head"}}{{template "landing_head" .}}{{end}}

{{define "title"}}
  {{- if eq .LinkStatus "open"}}وصلك اختبار توافق
  {{- else if eq .LinkStatus "expired"}}انتهت مدة الرابط
  {{- else if eq .LinkStatus "used"}}الرابط مستخدم من قبل
  {{- else}}ما لقينا هالاختبار{{end -}}
{{end}}

{{define "description"}}
  {{- if eq .LinkStatus "open"}}12 عبارة في دقيقتين. كل واحد يجاوب لحاله، وتشوفون سوا وش يجمعكم ووش يستاهل جلسة.
  {{- else if eq .LinkStatus "expired"}}الرابط يشتغل 7 أيام بس. اللي أرسله لك يقدر يرسل رابط جديد.
  {{- else if eq .LinkStatus "used"}}الرابط لشخص واحد بس. إذا الإجابات إجاباتك، الاختبار عندك في لمّاح.
  {{- else}}يمكن الرابط ناقص، أو تجدّد، أو انحذف الاختبار. اللي أرسله لك يقدر يرسل رابط جديد.{{end -}}
{{end}}

{{define "content"}}
<img class="badge" src="/static/compatibility.svg" alt="">
<p>{{template "description" .}}</p>
{{if eq .LinkStatus "open" "used"}}<a class="button" href="lammah://test/{{.Code}}">فتح الاختبار في لمّاح</a>{{end}}
{{if eq .LinkStatus "open"}}
<small>إجاباتك ما يشوفها الطرف الثاني.</small>
<section class="card">
  <h2>ما عندك لمّاح؟</h2>
  <p>تطبيق يساعدكم تفهمون بعض، والاختبار فيه مجاني. بعد تنزيله، نفس الرابط يفتح الاختبار. وينفع لصقه في تبويب «التوافق».</p>
  {{template "store_links" .}}
  <div class="copyable"><bdi id="copy-source">{{.PageURL}}</bdi>{{template "copy_button"}}</div>
</section>
{{end}}
{{end}}
