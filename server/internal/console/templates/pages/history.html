{{define "title"}}History{{end}}

{{define "content"}}
<div class="page-heading">
  <h1>History</h1>
  {{template "programmeTabs" "History"}}
</div>
{{if .Data}}
<p class="muted">Restore shows you what would change first. It then publishes that version again, and later ones stay in this list.</p>
<div class="card table-card">
  <table class="stacking">
    <thead>
      <tr><th scope="col">Published</th><th scope="col">By</th><th scope="col"><span class="visually-hidden">Action</span></th></tr>
    </thead>
    <tbody>
      {{range $index, $version := .Data}}
      <tr>
        <th scope="row">{{formatDateTime .PublishedAt}}</th>
        <td class="muted">{{.PublishedBy}}</td>
        <td class="row-action">
          {{if eq $index 0}}<span class="tag success">In the app now</span>{{else}}
          <form method="post" action="/console/programme/history/{{.Version}}/preview">
            {{template "csrfField" $}}
            <button class="button small" aria-label="Restore the version of {{formatDateTime .PublishedAt}}">Restore</button>
          </form>
          {{end}}
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
{{template "unpublishedState" "Every version that you publish is kept here, and can be restored."}}
{{end}}
{{end}}
