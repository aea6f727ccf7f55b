{{define "title"}}Review before importing{{end}}

{{define "content"}}
{{with .Data}}
{{$confirmURL := print .URL "/import"}}
{{$confirmLabel := "Import registrations"}}
{{if .InvalidRowCount}}
  {{$confirmURL = print $confirmURL "?skipInvalidRows=true"}}
  {{$confirmLabel = print "Import and skip " (formatCount .InvalidRowCount "row")}}
{{end}}
{{$hasValidRows := or .AddedCount .UpdatedCount .UnchangedCount}}
<div class="page-heading">
  <div>
    <h1>Review before importing</h1>
    <p class="muted"><bdi>{{.FileName}}</bdi> compared with the current registrations</p>
  </div>
  {{template "reviewActions" createMap "View" $ "URL" .URL "ConfirmURL" (and $hasValidRows $confirmURL) "ConfirmLabel" $confirmLabel}}
</div>
<ul class="tags" aria-label="Summary">
  {{template "countTag" createMap "Count" .AddedCount "Label" "added" "Tone" "success"}}
  {{template "countTag" createMap "Count" .UpdatedCount "Label" "updated" "Tone" "warning"}}
  {{template "countTag" createMap "Count" .InvalidRowCount "Label" "with errors" "Tone" "error"}}
  {{template "countTag" createMap "Count" .UnchangedCount "Label" "unchanged" "Tone" "neutral"}}
</ul>
{{if .InvalidRowCount}}
{{template "notice" createMap "Tone" "error" "Text" "These rows cannot be imported. Correct the file and upload it again, or import the rest without them."}}
{{template "detailList" .RowErrors}}
{{if lt (len .RowErrors) (len .SkippedRows)}}<p class="caption">These are the first {{len .RowErrors}} of {{formatCount (len .SkippedRows) "error"}}.</p>{{end}}
{{end}}
{{if .Rows}}
{{template "changeTable" createMap "Rows" .Rows "SubjectLabel" "Attendee" "AfterLabel" "After importing"}}
{{else if $hasValidRows}}
{{template "notice" createMap "Tone" "neutral" "Text" "No existing registration gets another email, status or product."}}
{{else if not .InvalidRowCount}}
{{template "emptyState" createMap "Icon" "user" "Title" "Nothing to import" "Text" "This file has a header but no registrations below it."}}
{{end}}
{{if .Warnings}}
{{template "notice" createMap "Tone" "warning" "Text" (print (formatCount .WarningCount "warning") ". Warnings do not stop the import.")}}
{{template "detailList" .Warnings}}
{{if lt (len .Warnings) .WarningCount}}<p class="caption">These are the first {{len .Warnings}}.</p>{{end}}
{{end}}
<p class="caption">An import never deletes a registration or changes a check-in time.</p>
{{end}}
{{end}}
