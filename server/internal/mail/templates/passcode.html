{{template "header" .}}
{{template "title" "Your passcode"}}
{{template "paragraph" "Enter it in the app to get to your map."}}
<div style="margin:20px 0;padding:20px 0 20px 8px;border-radius:16px;text-align:center;font-size:38px;font-weight:900;letter-spacing:8px;color:#211C26;background:#EDF0F4;background-image:linear-gradient(120deg,#B4BAC4,#F4F6F9,#BCC2CB,#EDF0F4,#A9B0BB);">{{.Passcode}}</div>
{{template "paragraph" (printf "It works once, for the next %d minutes." .LifetimeMinutes)}}
{{template "footer" "Didn’t ask for this? You can ignore it. Nobody can sign in without the passcode."}}
