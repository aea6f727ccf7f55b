{{define "title"}}Door list{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticURL "styles/door-list.css"}}">{{end}}

{{define "content"}}
{{template "backLink" createMap "URL" "/console/registrations/files" "Label" "Import, export, print"}}
{{with .Data}}
<div class="page-heading">
  <div>
    <h1>Door list</h1>
    <p class="muted">{{with .EventName}}{{.}} · {{end}}{{formatCount (len .People) "name"}} on {{formatDateTime .CreatedAt}}</p>
  </div>
  <div class="actions"><button class="button primary" data-print>{{template "icon" "printer"}}Print</button></div>
</div>
<div class="card table-card">
  <table class="stacking door-list">
    <thead>
      <tr>
        <th scope="col">Name</th><th scope="col">Registration</th><th scope="col">At the door</th>
        <th scope="col">Day 1</th><th scope="col">Day 2</th>
      </tr>
    </thead>
    <tbody>
      {{range .People}}
      <tr>
        <th scope="row"><bdi>{{.FullName}}</bdi></th>
        <td class="muted">{{.RegistrationID}} · {{formatProducts .Products}}</td>
        <td class="narrow">
          {{if ne .Status "confirmed"}}{{template "tag" getStatusTag .Status}}
          {{else if not .Products.HasCongress}}<span class="tag error">Not for the congress</span>
          {{else}}Admit{{end}}
        </td>
        <td class="time-box">{{range .Attendance}}{{if eq .Day 1}}{{formatClock .CheckedInAt}}{{end}}{{end}}</td>
        <td class="time-box">{{range .Attendance}}{{if eq .Day 2}}{{formatClock .CheckedInAt}}{{end}}{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{end}}
{{end}}
