{{define "title"}}صار خلل عندنا{{end}}
{{define "content"}}<p>ما قدرنا نفتح الرابط الحين. نجرّب بعد شوي؟</p>{{end}}
