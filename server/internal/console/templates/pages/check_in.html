{{define "title"}}Check-in{{end}}

{{define "head"}}
<link rel="stylesheet" href="{{getStaticURL "styles/desk.css"}}">
<script type="module" src="{{getStaticURL "scripts/desk.js"}}"></script>
{{end}}

{{define "content"}}
<div id="desk-heading" class="page-heading desk-heading">{{template "headingHtml" .Data}}</div>
<form id="scan-form" class="search-field scan-field" data-server-time="{{.Data.ServerTime.UnixMilli}}">
  {{template "icon" "scan"}}
  <input id="scan-input" aria-label="Scan a badge, or search by name, email or registration ID"
    placeholder="Scan, or type a name, email or ID" maxlength="400"
    autocomplete="off" autocapitalize="off" autocorrect="off" spellcheck="false" enterkeyhint="search" autofocus>
</form>
<div id="matches"></div>
<div id="result" aria-live="assertive" aria-atomic="true">
  {{template "statusPanel" createMap "Tone" "neutral" "Icon" "scan" "Title" "Ready to scan" "Text" "No phone? Type their name above."}}
</div>
<div id="missed-results" class="notice error missed-results" role="alert" hidden>
  {{template "icon" "error"}}
  <p>Not admitted earlier <span>The answer came after the next scan.</span></p>
  <ul></ul>
  <button class="button small">Dismiss</button>
</div>
<div id="signed-out" class="notice error" role="alert" hidden>
  {{template "icon" "error"}}
  <p>Your sign-in has ended. Scans are kept on this device until you <a href="/console/sign-in?next=/console/check-in">sign in again</a>.</p>
</div>
<div id="storage-failure" class="notice warning" role="alert" hidden>
  {{template "icon" "warning"}}
  <p>This browser’s storage is full or blocked. Scanning still works, but a scan that is not sent yet is lost if you leave or reload this page.</p>
</div>
<div id="unsent" class="notice warning" role="status" hidden>{{template "icon" "offline"}}<p></p></div>
<div id="recent-scans">{{template "recentScansHtml" .Data}}</div>

<template id="checking-panel">
  {{template "statusPanel" createMap "Tone" "neutral" "Icon" "scan" "Title" "Checking…" "Text" "You can scan the next badge already."}}
</template>
<template id="search-panel">
  {{template "statusPanel" createMap "Tone" "neutral" "Icon" "search" "Title" "Nobody admitted yet" "Text" "That is not a badge code. Choose Admit beside the right name."}}
</template>
<template id="unsent-panel">
  {{template "statusPanel" createMap "Tone" "warning" "Icon" "offline" "Title" "Not sent yet" "Text" "This scan is kept and will be sent again by itself. Meanwhile, check their badge by eye or on the door list."}}
</template>
<template id="unreadable-panel">
  {{template "statusPanel" createMap "Tone" "error" "Icon" "error" "Title" "Could not be read" "Text" "Scan it again, or search by name."}}
</template>
<template id="search-failure">
  {{template "notice" createMap "Tone" "warning" "Text" "The search did not reach the server. Use the printed door list for now."}}
</template>
{{end}}

{{/* Arguments: Tone, Icon, Title, Text. */}}
{{define "statusPanel"}}
<div class="result {{.Tone}}">
  {{template "icon" .Icon}}
  <div><p class="result-title">{{.Title}}</p><p>{{.Text}}</p></div>
</div>
{{end}}

{{/* The templates below are also sent to the page's script, each as the JSON field of its name. */}}

{{define "headingHtml"}}
<h1>Check-in{{if .Day}} · Day {{.Day}}{{end}}</h1>
{{if .Day}}
<p class="muted"><strong class="arrival-count">{{formatNumber .ArrivedCount}}</strong> of {{formatNumber .ExpectedCount}} arrived</p>
{{else}}
<p class="muted">Not a congress day, so scans are a rehearsal</p>
{{end}}
{{end}}

{{define "resultHtml"}}
{{if .Attendee}}
<div class="result {{.Tag.Tone}}">
  {{template "icon" .Tag.Tone}}
  <div>
    <p class="result-headline">{{.Headline}}</p>
    <p class="result-title"><bdi>{{.Attendee.FullName}}</bdi></p>
    <p>{{.Attendee.Category}} · {{formatProducts .Attendee.Products}}</p>
    {{with .Advice}}<p class="result-advice">{{.}}</p>{{end}}
  </div>
</div>
{{else}}
{{template "statusPanel" createMap "Tone" .Tag.Tone "Icon" .Tag.Tone "Title" .Headline "Text" .Advice}}
{{end}}
{{end}}

{{define "matchesHtml"}}
{{if .People}}
<div class="card table-card">
  <table class="stacking" aria-label="Matches">
    <tbody>
      {{range .People}}
      <tr>
        <th scope="row"><bdi>{{.FullName}}</bdi> <span class="caption">{{.RegistrationID}} · {{.Category}} · {{formatProducts .Products}}</span></th>
        <td class="narrow">
          {{if ne .Status "confirmed"}}{{template "tag" getStatusTag .Status}}{{end}}
          {{range .Attendance}}{{if eq .Day $.Day}}<span class="tag warning">Checked in at {{formatClock .CheckedInAt}}</span>{{end}}{{end}}
        </td>
        <td class="row-action narrow">
          <button class="button small {{if eq .Status "confirmed"}}primary{{end}}" data-registration-id="{{.RegistrationID}}" aria-label="Admit {{.FullName}}">Admit</button>
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
  {{if .HasMore}}<p class="caption table-note">More people match. Type more of the name.</p>{{end}}
</div>
{{else}}
{{template "notice" createMap "Tone" "neutral" "Text" (printf "Nobody matches “%s”. Try part of the name, or the email." .Query)}}
{{end}}
{{end}}

{{define "recentScansHtml"}}
{{if .RecentScans}}
<div class="card table-card">
  <table class="stacking recent-scans" aria-label="Recent scans">
    <thead><tr><th scope="col">Time</th><th scope="col">Name</th><th scope="col">Result</th></tr></thead>
    <tbody>
      {{range .RecentScans}}
      <tr>
        <td class="muted">{{formatClock .ScannedAt}}</td>
        <th scope="row">{{with .Attendee}}<bdi>{{.FullName}}</bdi>{{else}}—{{end}}</th>
        <td>{{template "tag" .Tag}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
<p class="caption">The latest scans of every desk appear here.</p>
{{end}}
{{end}}
