{{define "title"}}Review before publishing{{end}}

{{define "content"}}
{{with .Data}}
<div class="page-heading">
  <div>
    <h1>Review before publishing</h1>
    <p class="muted"><bdi>{{.SourceName}}</bdi> compared with what attendees see now</p>
  </div>
  {{template "reviewActions" createMap "View" $ "URL" .URL "ConfirmURL" (and .Rows (print .URL "/publish")) "ConfirmLabel" "Publish changes"}}
</div>
<ul class="tags" aria-label="Summary">
  {{template "countTag" createMap "Count" .AddedCount "Label" "added" "Tone" "success"}}
  {{template "countTag" createMap "Count" .ChangedCount "Label" "changed" "Tone" "warning"}}
  {{template "countTag" createMap "Count" .RemovedCount "Label" "removed" "Tone" "error"}}
  {{template "countTag" createMap "Count" .UnchangedCount "Label" "unchanged" "Tone" "neutral"}}
</ul>
{{if or .IsBulkRemoval .Warnings}}
<div class="notices">
  {{if .IsBulkRemoval}}
  {{template "notice" createMap "Tone" "error" "Text" (printf "This removes %s of %s. You will be asked to confirm it." (formatNumber (len .RemovedSessions)) (formatCount .PreviousSessionCount "session"))}}
  {{end}}
  {{range .Warnings}}{{template "notice" createMap "Tone" "warning" "Text" .}}{{end}}
</div>
{{end}}
{{if .Rows}}
{{template "changeTable" createMap "Rows" .Rows "SubjectLabel" "Session or speaker" "AfterLabel" "After publishing"}}
{{else}}
{{template "emptyState" createMap "Icon" "success" "Title" "Nothing to publish" "Text" "This is exactly what attendees see now. If you expected changes, check that the file was saved."}}
{{end}}
<p class="caption">Every published version is kept and can be restored.</p>
{{end}}
{{end}}
