{{define "title"}}ما لقينا هالصفحة{{end}}
{{define "content"}}<p>يمكن الرابط ناقص، أو انقطع وقت النسخ.</p>{{end}}
