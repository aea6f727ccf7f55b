{{/* Arguments: View, URL, ConfirmURL (empty if there is nothing to confirm), ConfirmLabel. */}}
{{define "reviewActions"}}
<div class="actions">
  <form method="post" action="{{.URL}}/discard">{{template "csrfField" .View}}<button class="button">Discard</button></form>
  {{with .ConfirmURL}}
  <form method="post" action="{{.}}">{{template "csrfField" $.View}}<button class="button primary">{{$.ConfirmLabel}}</button></form>
  {{end}}
</div>
{{end}}

{{/* Arguments: Rows (a list of changeRow), SubjectLabel, AfterLabel. */}}
{{define "changeTable"}}
<div class="card table-card">
  <table class="stacking changes">
    <thead>
      <tr>
        <th scope="col"><span class="visually-hidden">Change</span></th>
        <th scope="col">{{.SubjectLabel}}</th>
        <th scope="col">Now</th>
        <th scope="col">{{.AfterLabel}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td class="narrow">{{template "tag" .Tag}}</td>
        <th scope="row"><bdi>{{.Subject}}</bdi>{{with .Caption}} <span class="caption">{{.}}</span>{{end}}</th>
        <td class="muted value {{if not .Before}}absent{{end}}" data-label="Now">{{template "changeValue" .Before}}</td>
        <td class="value" data-label="After">{{template "changeValue" .After}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{end}}

{{define "changeValue"}}{{if isFileURL .}}<img class="thumbnail" src="{{.}}" alt="Uploaded picture" loading="lazy">{{else if .}}<bdi>{{.}}</bdi>{{else}}—{{end}}{{end}}
