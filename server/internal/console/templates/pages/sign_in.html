{{define "title"}}Sign in{{end}}

{{define "content"}}
<form class="card stack dialog" method="post" action="/console/sign-in">
  <div class="emblem">{{template "lotus"}}</div>
  <h1>Sign in to the console</h1>
  <p class="muted">For organisers and check-in staff. We email you a six-digit code, so there is no password to remember.</p>
  {{if .Data.HasUnsavedChange}}
  <div role="alert">{{template "notice" createMap "Tone" "error" "Text" "Your sign-in had ended, so your last change was not saved. Sign in, then make it again."}}</div>
  {{end}}
  {{if not (.GetFieldError "email")}}{{template "errorNotice" .}}{{end}}
  <input type="hidden" name="next" value="{{.Data.Next}}">
  {{template "textField" createMap "View" . "Name" "email" "Label" "Email" "Value" .Data.Email "Type" "email" "Autocomplete" "email" "IsRequired" true}}
  <button class="button primary">Email me a code</button>
</form>
{{end}}
