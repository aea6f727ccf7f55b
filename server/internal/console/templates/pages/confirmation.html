{{define "title"}}{{.Data.Title}}{{end}}

{{define "content"}}
<form class="card stack dialog wide" method="post" action="{{.Data.ActionURL}}">
  {{template "csrfField" .}}
  <span class="icon-tile error">{{template "icon" "warning"}}</span>
  <h1>{{.Data.Title}}</h1>
  <p class="muted">{{.Data.Explanation}}</p>
  <ul class="affected-list" tabindex="0" aria-label="What is affected">{{range .Data.Items}}<li>{{.}}</li>{{end}}</ul>
  <div class="actions">
    <a class="button" href="{{.Data.CancelURL}}">Go back</a>
    <button class="button danger">{{.Data.ActionLabel}}</button>
  </div>
</form>
{{end}}
