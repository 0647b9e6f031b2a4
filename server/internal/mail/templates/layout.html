{{define "header"}}<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{.Subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #111015 !important; }
  .card { background: #1E1C24 !important; }
  .panel { background: #2B2833 !important; }
  .primary { color: #F7F4EF !important; }
  .secondary { color: #A9A3B2 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FAF7F2;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;">
<tr><td align="center" style="padding:24px 12px;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word;">
<tr><td style="padding:24px;border-radius:24px 24px 0 0;background:#1B6B93;background-image:linear-gradient(135deg,#1B6B93,#2A93AE);">
  <table role="presentation" cellpadding="0" cellspacing="0"><tr>
    <td><div style="width:18px;height:18px;border:5px solid #EDF0F4;border-radius:50%;"></div></td>
    <td><div style="width:18px;height:18px;margin-left:-10px;border:5px solid #F8BE3F;border-radius:50%;"></div></td>
    <td style="padding-left:10px;font-size:26px;font-weight:900;letter-spacing:-0.8px;color:#FFFFFF;">Twofoil</td>
  </tr></table>
</td></tr>
<tr><td class="card" style="padding:28px 24px;border-radius:0 0 24px 24px;background:#FFFFFF;">
{{end}}

{{define "title"}}<h1 class="primary" style="margin:0 0 8px;font-size:26px;line-height:31px;font-weight:900;letter-spacing:-0.7px;color:#211C26;">{{.}}</h1>{{end}}

{{define "paragraph"}}<p class="secondary" style="margin:0;font-size:16px;line-height:24px;color:#6B6472;">{{.}}</p>{{end}}

{{define "footer"}}
</td></tr>
<tr><td class="secondary" align="center" style="padding:20px 24px;font-size:13px;line-height:19px;color:#6B6472;">{{.}}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
{{end}}
