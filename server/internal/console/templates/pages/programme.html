{{define "title"}}Programme{{end}}

{{define "content"}}
<div class="page-heading">
  <h1>Programme</h1>
  {{template "programmeTabs" "Overview"}}
</div>
{{template "uploadError" .}}
{{if .Data.LatestVersion}}{{template "published" .}}{{else}}{{template "firstRun" .}}{{end}}
{{end}}

{{define "uploadForm"}}
<form class="stack" method="post" action="/console/programme/previews" enctype="multipart/form-data">
  {{template "csrfField" .}}
  {{template "spreadsheetField"}}
  <div data-csv-only>
    {{template "selectField" createMap "View" . "Name" "sheet" "Label" "Which sheet is this CSV file?" "Options" .Data.SheetOptions}}
  </div>
  <div class="actions"><button class="button primary">{{template "icon" "upload"}}Upload and review</button></div>
</form>
{{end}}

{{define "firstRun"}}
{{if not .Error}}
<section class="hero">
  {{template "lotus"}}
  <p class="eyebrow">Nothing is published yet</p>
  <h2>Put your congress in the app</h2>
  <p>One Excel workbook holds the sessions, speakers, venue, hotels and contacts.</p>
</section>
{{end}}
<ol class="card steps">
  <li>
    <div class="stack">
      <h2>Download the template</h2>
      <p class="muted">It has one sheet for each part of the app. Dark headers mark the columns that you must fill in.</p>
      <div class="actions"><a class="button" href="/console/programme/template">{{template "icon" "download"}}Download the template</a></div>
    </div>
  </li>
  <li>
    <div class="stack">
      <h2>Fill it in</h2>
      <p class="muted">Event and Venue are needed the first time. The other sheets can follow when they are ready. Leave the ID columns empty.</p>
    </div>
  </li>
  <li>
    <div class="stack">
      <h2>Upload it</h2>
      <p class="muted">You review everything first. Attendees see nothing until you publish.</p>
      {{template "uploadForm" .}}
    </div>
  </li>
</ol>
{{end}}

{{define "published"}}
{{with .Data.Document}}
<section class="hero">
  {{template "lotus"}}
  <p class="eyebrow">In the app now</p>
  <h2><bdi>{{.Event.Name}}</bdi></h2>
  <p>{{formatDate .Event.StartDate}} and {{formatDate .Event.EndDate}}</p>
  <p class="hero-counts">
    {{formatCount (len .Sessions) "session"}} · {{formatCount (len .Speakers) "speaker"}} · {{formatCount (len .Halls) "hall"}}
  </p>
</section>
{{end}}
<div class="columns">
  <section class="card stack">
    <h2>Upload a new version</h2>
    <p class="muted">Each sheet in the file replaces that part of the programme. You review every change before attendees see it.</p>
    {{template "uploadForm" .}}
  </section>
  <section class="card link-list" aria-label="Shortcuts">
    {{template "linkRow" createMap "URL" "/console/programme/export" "Icon" "download" "Title" "Download the programme" "Text" "The safest file to edit and upload again"}}
    {{template "linkRow" createMap "URL" "/console/programme/sessions" "Icon" "clock" "Title" "Change one session" "Text" "A delay, another hall or a new speaker"}}
    {{template "linkRow" createMap "URL" "/console/programme/pictures" "Icon" "image" "Title" "Add pictures" "Text" "Speaker photos and attractions"}}
  </section>
</div>
{{with .Data.LatestVersion}}<p class="caption">Last published on {{formatDateTime .PublishedAt}} by {{.PublishedBy}}.</p>{{end}}
{{end}}
