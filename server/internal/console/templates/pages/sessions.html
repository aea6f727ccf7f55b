{{define "title"}}Sessions{{end}}

{{define "content"}}
<div class="page-heading">
  <h1>Sessions</h1>
  {{template "programmeTabs" "Sessions"}}
</div>
{{if .Data}}
<div class="stack" data-filter-scope>
  {{template "filterField" "Find a title, speaker or hall"}}
  {{range .Data}}{{if .Rows}}
  <section class="stack" data-filter-group>
    <h2 class="section-heading">Day {{.Number}} <span class="muted">{{formatDate .Date}}</span></h2>
    <div class="card table-card">
      <table class="stacking sessions">
        <thead>
          <tr>
            <th scope="col">Time</th><th scope="col">Session</th><th scope="col">Hall</th>
            <th scope="col"><span class="visually-hidden">Action</span></th>
          </tr>
        </thead>
        <tbody>
          {{range .Rows}}
          <tr data-filter-item>
            <td class="narrow muted">{{formatClock .StartsAt}}–{{formatClock .EndsAt}}</td>
            <th scope="row"><bdi>{{.Title}}</bdi> <span class="caption">{{.SpeakerNames}}</span></th>
            <td class="muted">{{.HallName}} <span class="caption">{{.Room}}</span></td>
            <td class="row-action">
              <a class="button small" href="/console/programme/sessions/edit?id={{.ID}}" aria-label="Change {{.Title}}">Change</a>
            </td>
          </tr>
          {{end}}
        </tbody>
      </table>
    </div>
  </section>
  {{end}}{{end}}
</div>
{{else}}
{{template "unpublishedState" "Once sessions are published, you can change one here without a spreadsheet."}}
{{end}}
{{end}}
