{{define "layout" -}}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  {{with .CSRFToken}}<meta name="csrf-token" content="{{.}}">{{end}}
  <title>{{template "title" .}} · Congress Agenda</title>
  <link rel="icon" href="{{getStaticURL "favicon.svg"}}">
  <link rel="stylesheet" href="{{getStaticURL "styles/theme.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "styles/layout.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "styles/components.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "styles/forms.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "styles/tables.css"}}">
  <script type="module" src="{{getStaticURL "scripts/pages.js"}}"></script>
  {{block "head" .}}{{end}}
</head>
<body>
  {{template "iconSymbols"}}
  <header class="masthead">
    <a class="skip-link" href="#main">Skip to the page</a>
    <div class="masthead-row">
      <a class="brand" href="/console">{{template "lotus"}}Congress Agenda</a>
      {{if .StaffEmail}}
      <nav aria-label="Console">
        {{if .IsOrganiser}}
        <a href="/console/programme" {{if eq .Section "programme"}}aria-current="true"{{end}}>Programme</a>
        <a href="/console/registrations" {{if eq .Section "registrations"}}aria-current="true"{{end}}>Registrations</a>
        {{end}}
        <a href="/console/check-in" {{if eq .Section "check-in"}}aria-current="true"{{end}}>Check-in</a>
      </nav>
      <form method="post" action="/console/log-out">
        {{template "csrfField" .}}
        <button title="Signed in as {{.StaffEmail}}">Log out</button>
      </form>
      {{end}}
    </div>
  </header>
  <main id="main">
    {{with .Flash}}
    <div class="notices" role="status">
      {{template "notice" createMap "Tone" "success" "Text" .Message}}
      {{range .Warnings}}{{template "notice" createMap "Tone" "warning" "Text" .}}{{end}}
    </div>
    {{end}}
    {{template "content" .}}
  </main>
</body>
</html>
{{end}}
