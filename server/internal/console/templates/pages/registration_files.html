{{define "title"}}Import, export, print{{end}}

{{define "content"}}
{{template "backLink" createMap "URL" "/console/registrations" "Label" "Registrations"}}
<h1>Import, export, print</h1>
{{template "uploadError" .}}
<div class="columns">
  <form class="card stack" method="post" action="/console/registrations/previews" enctype="multipart/form-data">
    {{template "csrfField" .}}
    <h2>Import a list</h2>
    <p class="muted">It needs the columns <strong>Registration ID</strong>, <strong>Full name</strong>, <strong>Email</strong> and <strong>Status</strong>. Category, Products and Badge code are optional. An import adds and updates, and never deletes anyone.</p>
    {{template "spreadsheetField"}}
    <div class="actions"><button class="button primary">{{template "icon" "upload"}}Upload and review</button></div>
  </form>
  <section class="card link-list" aria-label="Exports">
    {{template "linkRow" createMap "URL" "/console/registrations/export" "Icon" "download" "Title" "Download with attendance" "Text" "Each day’s check-in time, for certificates"}}
    {{template "linkRow" createMap "URL" "/console/registrations/export?includeBadgeCodes=true" "Icon" "scan" "Title" "Download with badge codes" "Text" "For paper badges. A code admits its holder, so keep this file private"}}
    {{template "linkRow" createMap "URL" "/console/registrations/door-list" "Icon" "printer" "Title" "Print the door list" "Text" "Everyone by name, in case the network fails"}}
  </section>
</div>
{{end}}
