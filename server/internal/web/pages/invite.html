{{define "head"}}{{template "landing_head" .}}{{end}}
{{define "title"}}هديتك 3 أيام بلس{{end}}
{{define "description"}}لمّاح يوضّح لك قصد الطرف الثاني ويقترح عليك الرد. الهدية لك وللي عزمك، بعد التسجيل وأول تحليل.{{end}}

{{define "content"}}
<img class="badge" src="/static/gift.svg" alt="">
<p>{{template "description" .}}</p>
<a class="button" href="lammah://invite/{{.Code}}">فتح الدعوة في لمّاح</a>
<section class="card">
  <h2>ما عندك لمّاح؟</h2>
  <p>بعد تنزيل التطبيق، نفس الرابط يفتح الدعوة. وينفع إدخال الرمز من «عندك رمز دعوة؟» قبل أول تحليل.</p>
  {{template "store_links" .}}
  <div class="copyable"><bdi id="copy-source" class="code">{{.Code}}</bdi>{{template "copy_button"}}</div>
</section>
{{end}}
