{{define "tag"}}<span class="tag {{.Tone}}">{{.Label}}</span>{{end}}

{{/* Arguments: Count, Label, Tone. A count of 0 renders nothing. */}}
{{define "countTag"}}{{if .Count}}<li class="tag {{.Tone}}">{{formatNumber .Count}} {{.Label}}</li>{{end}}{{end}}

{{/* Arguments: Tone, Text. */}}
{{define "notice"}}<div class="notice {{.Tone}}">{{template "icon" .Tone}}<p>{{.Text}}</p></div>{{end}}

{{define "errorNotice"}}
{{with .Error}}<div role="alert">{{template "notice" createMap "Tone" "error" "Text" .Message}}</div>{{end}}
{{end}}

{{/* The argument is a list of apperror.Detail. */}}
{{define "detailList"}}
<ul class="card detail-list">
  {{range .}}<li>{{with .FormatLocation}}<strong>{{.}}</strong>{{end}} <span>{{.Message}}</span></li>{{end}}
</ul>
{{end}}

{{/* The error of a file that cannot be read at all has one detail, which repeats its message. */}}
{{define "uploadError"}}
{{template "errorNotice" .}}
{{with .Error}}{{if and .Details (ne (index .Details 0).Message .Message)}}{{template "detailList" .Details}}{{end}}{{end}}
{{end}}

{{/* Arguments: Icon, Title, Text, and optionally LinkURL and LinkLabel. */}}
{{define "emptyState"}}
<div class="card empty-state">
  <span class="icon-tile">{{template "icon" .Icon}}</span>
  <h2>{{.Title}}</h2>
  <p class="muted">{{.Text}}</p>
  {{if .LinkURL}}<a class="button primary" href="{{.LinkURL}}">{{.LinkLabel}}</a>{{end}}
</div>
{{end}}

{{define "unpublishedState"}}
{{template "emptyState" createMap "Icon" "upload" "Title" "Nothing here yet" "Text" . "LinkURL" "/console/programme" "LinkLabel" "Upload the programme"}}
{{end}}
