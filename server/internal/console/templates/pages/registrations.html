{{define "title"}}Registrations{{end}}

{{define "content"}}
{{with .Data}}
<div class="page-heading">
  <div>
    <h1>Registrations</h1>
    <p class="muted">{{formatCount .TotalCount "registration"}}{{if .Query}} found{{end}}</p>
  </div>
  <div class="actions">
    <a class="button" href="/console/registrations/files">Import, export, print</a>
    <a class="button primary" href="/console/registrations/new">{{template "icon" "plus"}}Add one</a>
  </div>
</div>
{{if or .Query .Registrations}}
<form class="search-form" action="/console/registrations" role="search">
  <label class="search-field">
    {{template "icon" "search"}}
    <input type="search" name="query" value="{{.Query}}" aria-label="Name, email or registration ID" placeholder="Name, email or ID" autocomplete="off" maxlength="200">
  </label>
  <button class="button">Search</button>
</form>
{{end}}
{{if .Registrations}}
<div class="card table-card">
  <table class="stacking">
    <thead>
      <tr><th scope="col">Name</th><th scope="col">Registration</th><th scope="col">Checked in</th><th scope="col">Status</th></tr>
    </thead>
    <tbody>
      {{range .Registrations}}
      <tr>
        <th scope="row" class="linked">
          <a href="/console/registrations/edit?id={{.RegistrationID}}"><bdi>{{.FullName}}</bdi></a>
          <span class="caption">{{or .Email "No email"}}</span>
        </th>
        <td>{{formatProducts .Products}} <span class="caption">{{.RegistrationID}} · {{.Category}}</span></td>
        <td class="muted">{{range .Attendance}}<div>Day {{.Day}} at {{formatClock .CheckedInAt}}</div>{{end}}</td>
        <td class="narrow">{{template "tag" getStatusTag .Status}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{if gt .PageCount 1}}
<nav class="actions pagination" aria-label="Pages">
  {{with .PreviousURL}}<a class="button" href="{{.}}" rel="prev">{{template "icon" "back"}}Previous</a>{{end}}
  <span class="muted">Page {{.PageNumber}} of {{.PageCount}}</span>
  {{with .NextURL}}<a class="button" href="{{.}}" rel="next">Next{{template "icon" "next"}}</a>{{end}}
</nav>
{{end}}
{{else if .Query}}
{{template "emptyState" createMap "Icon" "search" "Title" "Nobody found" "Text" "Try part of the name or of the email, in case it was typed differently."}}
{{else}}
{{template "emptyState" createMap "Icon" "user" "Title" "No registrations yet" "Text" "Import the list from your registration website, so that attendees get their badge in the app." "LinkURL" "/console/registrations/files" "LinkLabel" "Import a list"}}
{{end}}
{{end}}
{{end}}
