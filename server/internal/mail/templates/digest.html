{{template "header" .}}
{{template "title" "While you were away"}}
{{template "paragraph" (printf "Here’s what happened on your map with %s." .PartnerName)}}
<div style="margin:20px 0;">
{{range .Sections}}
<div class="panel" style="margin-top:10px;padding:14px 16px;border-radius:16px;background:#F0EBE3;">
  <div class="secondary" style="font-size:14px;line-height:20px;font-weight:700;color:#6B6472;"><span style="color:{{.Color}};">●</span> {{.Heading}}</div>
  <div class="primary" style="margin-top:2px;font-size:18px;line-height:25px;font-weight:700;letter-spacing:-0.3px;color:#211C26;">{{.Countries}}</div>
</div>
{{end}}
</div>
{{template "paragraph" "Open Twofoil on your phone to catch up."}}
{{template "footer" "You get at most one of these in 12 hours. Turn them off in the app, under Profile."}}
