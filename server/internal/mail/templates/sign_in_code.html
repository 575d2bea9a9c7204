<!doctype html>
<html lang="ar" dir="rtl">
<body style="margin:0;padding:32px 16px;background:#020406;font-family:'IBM Plex Sans Arabic',Tahoma,sans-serif">
  <div dir="rtl" style="max-width:420px;margin:auto;padding:28px;border:1px solid #243041;border-radius:20px;background:#131A24;color:#F4F8FF;text-align:center">
    <p style="margin:0;font-size:22px;font-weight:700;color:#17CBE8">لمّاح</p>
    <p style="margin:20px 0 8px;font-size:16px">هلا بك، هذا رمز دخولك</p>
    <p dir="ltr" style="margin:0;font-size:36px;font-weight:700;letter-spacing:8px">{{.}}</p>
    <p style="margin:20px 0 0;font-size:14px;line-height:22px;color:#A9BED5">
      الرمز صالح لمدة 10 دقايق ولمرة وحدة. لا يشوفه أحد غيرك.<br>
      إذا الطلب مو منك، ما يحتاج أي إجراء.
    </p>
  </div>
</body>
</html>
