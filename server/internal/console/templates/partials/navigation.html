{{/* The argument is the name of the current tab. */}}
{{define "programmeTabs"}}
<nav class="tabs" aria-label="Programme">
  <a href="/console/programme" {{if eq . "Overview"}}aria-current="page"{{end}}>Overview</a>
  <a href="/console/programme/sessions" {{if eq . "Sessions"}}aria-current="page"{{end}}>Sessions</a>
  <a href="/console/programme/pictures" {{if eq . "Pictures"}}aria-current="page"{{end}}>Pictures</a>
  <a href="/console/programme/history" {{if eq . "History"}}aria-current="page"{{end}}>History</a>
</nav>
{{end}}

{{/* Arguments: URL, Label. */}}
{{define "backLink"}}<a class="back-link" href="{{.URL}}">{{template "icon" "back"}}{{.Label}}</a>{{end}}

{{/* Arguments: URL, Icon, Title, Text. */}}
{{define "linkRow"}}
<a class="link-row" href="{{.URL}}">
  <span class="icon-tile">{{template "icon" .Icon}}</span>
  <span><strong>{{.Title}}</strong> <span class="caption">{{.Text}}</span></span>
</a>
{{end}}
