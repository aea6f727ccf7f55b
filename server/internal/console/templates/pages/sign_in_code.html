{{define "title"}}Enter your code{{end}}

{{define "content"}}
<form class="card stack dialog" method="post" action="/console/sign-in/code">
  <div class="emblem">{{template "lotus"}}</div>
  <h1>Check your email</h1>
  <p class="muted">We sent a code to <strong>{{.Data.Email}}</strong>. It works for 10 minutes.</p>
  <input type="hidden" name="email" value="{{.Data.Email}}">
  <input type="hidden" name="next" value="{{.Data.Next}}">
  <div class="field">
    <label for="code">Six-digit code</label>
    <input id="code" class="code-input" name="code" value="{{.Data.Code}}" inputmode="numeric" autocomplete="one-time-code"
      aria-describedby="code-error" required autofocus>
    {{with .Error}}<p class="field-error" id="code-error" role="alert">{{.Message}}</p>{{end}}
  </div>
  <button class="button primary">Sign in</button>
  <div class="actions spread">
    <button class="button plain" formaction="/console/sign-in" formnovalidate>Send a new code</button>
    <a class="button plain" href="/console/sign-in?next={{.Data.Next}}">Use another email</a>
  </div>
</form>
{{end}}
