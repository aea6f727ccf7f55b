{{define "title"}}Change a session{{end}}

{{define "content"}}
{{with .Data}}
<div class="form-page stack">
  {{template "backLink" createMap "URL" "/console/programme/sessions" "Label" "Sessions"}}
  <div>
    <h1><bdi>{{.Published.Title}}</bdi></h1>
    <p class="muted">Now: {{.PublishedSummary}}{{with .Published.SpeakerNames}} · {{.}}{{end}}</p>
  </div>
  {{template "errorNotice" $}}
  {{if .HasConflict}}
  {{template "notice" createMap "Tone" "warning" "Text" "Their version is shown above. The form holds it with your changes on top: check it, then publish again."}}
  {{end}}
  <form class="card stack form" method="post" action="/console/programme/sessions/edit?id={{.Published.ID}}">
    {{template "csrfField" $}}
    <input type="hidden" name="baseVersion" value="{{.BaseVersion}}">
    {{template "textField" createMap "View" $ "Name" "title" "Label" "Title" "Value" .Title "IsRequired" true}}
    <div class="field-row">
      {{template "selectField" createMap "View" $ "Name" "date" "Label" "Day" "Options" .DayOptions}}
      {{template "textField" createMap "View" $ "Name" "startsAt" "Label" "Start" "Value" .Start "Type" "time" "IsRequired" true}}
      {{template "textField" createMap "View" $ "Name" "endsAt" "Label" "End" "Value" .End "Type" "time" "IsRequired" true}}
    </div>
    <div class="field-row">
      {{template "selectField" createMap "View" $ "Name" "hallId" "Label" "Hall" "Options" .HallOptions}}
      {{template "textField" createMap "View" $ "Name" "room" "Label" "Room (optional)" "Value" .Room}}
    </div>
    {{if .SpeakerOptions}}
    <fieldset class="field" aria-describedby="speakerIds-error" data-filter-scope>
      <legend>Speakers</legend>
      {{template "filterField" "Find a speaker"}}
      <div class="choices scrolling">{{template "choices" createMap "Name" "speakerIds" "Type" "checkbox" "Options" .SpeakerOptions}}</div>
      {{template "fieldError" createMap "View" $ "Name" "speakerIds"}}
    </fieldset>
    {{end}}
    <p class="caption">Attendees see this at once and keep their stars. Your own workbook does not have this change, so download the programme before you next upload.</p>
    <div class="actions spread">
      <button class="button primary">Publish change</button>
      <a class="button plain danger" href="/console/programme/sessions/remove?id={{.Published.ID}}">{{template "icon" "trash"}}Remove session</a>
    </div>
  </form>
</div>
{{end}}
{{end}}
