{{define "title"}}That did not work{{end}}

{{define "content"}}
<div class="card empty-state dialog">
  <span class="icon-tile">{{template "icon" "warning"}}</span>
  <h1>That did not work</h1>
  <p class="muted">{{.Error.Message}}</p>
  {{range .Error.Details}}<p class="caption">{{with .FormatLocation}}{{.}}: {{end}}{{.Message}}</p>{{end}}
  <a class="button primary" href="/console">Back to the console</a>
</div>
{{end}}
