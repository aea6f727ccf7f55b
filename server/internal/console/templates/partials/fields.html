{{define "csrfField"}}<input type="hidden" name="csrfToken" value="{{.CSRFToken}}">{{end}}

{{define "fieldError"}}{{with .View.GetFieldError .Name}}<p class="field-error" id="{{$.Name}}-error">{{.}}</p>{{end}}{{end}}

{{/* Arguments: View, Name, Label, Value, and optionally Type, Hint, Autocomplete and IsRequired. */}}
{{define "textField"}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <input id="{{.Name}}" name="{{.Name}}" type="{{or .Type "text"}}" value="{{.Value}}" {{if not .Type}}dir="auto"{{end}}
    autocomplete="{{or .Autocomplete "off"}}" aria-describedby="{{.Name}}-error {{.Name}}-hint"
    {{if .IsRequired}}required{{end}} {{if .View.GetFieldError .Name}}aria-invalid="true" autofocus{{end}}>
  {{template "fieldError" .}}
  {{with .Hint}}<p class="caption" id="{{$.Name}}-hint">{{.}}</p>{{end}}
</div>
{{end}}

{{/* Arguments: View, Name, Label, Options. */}}
{{define "selectField"}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <select id="{{.Name}}" name="{{.Name}}" aria-describedby="{{.Name}}-error">
    {{range .Options}}<option value="{{.Value}}" {{if .IsSelected}}selected{{end}}>{{.Label}}</option>{{end}}
  </select>
  {{template "fieldError" .}}
</div>
{{end}}

{{/* Arguments: Name, Type (checkbox or radio), Options. */}}
{{define "choices"}}
{{range .Options}}
<label class="choice" data-filter-item>
  <input type="{{$.Type}}" name="{{$.Name}}" value="{{.Value}}" {{if .IsSelected}}checked{{end}}> {{.Label}}
</label>
{{end}}
{{end}}

{{/* Arguments: those of choices, View and Label. */}}
{{define "choiceField"}}
<fieldset class="field" aria-describedby="{{.Name}}-error">
  <legend>{{.Label}}</legend>
  <div class="choices">{{template "choices" .}}</div>
  {{template "fieldError" .}}
</fieldset>
{{end}}

{{define "spreadsheetField"}}
<div class="field">
  <label for="file">Excel or CSV file</label>
  <input id="file" name="file" type="file" accept=".xlsx,.csv" data-max-size="{{getMaxUploadSize}}" required>
</div>
{{end}}

{{/* Filters the data-filter-item elements of the enclosing data-filter-scope. The argument is the label. */}}
{{define "filterField"}}
<label class="search-field">
  {{template "icon" "search"}}
  <input type="search" aria-label="{{.}}" placeholder="{{.}}" autocomplete="off" data-filter>
</label>
<p class="muted" data-filter-empty hidden>Nothing matches. Try fewer letters.</p>
{{end}}
