{{define "title"}}{{if .Data.Stored}}Correct a registration{{else}}Add a registration{{end}}{{end}}

{{define "content"}}
{{with .Data}}
<div class="form-page stack">
  {{template "backLink" createMap "URL" "/console/registrations" "Label" "Registrations"}}
  {{with .Stored}}
  <div>
    <h1><bdi>{{.FullName}}</bdi></h1>
    <p class="muted">Registration {{.RegistrationID}}{{range .Attendance}} · Checked in on Day {{.Day}} at {{formatClock .CheckedInAt}}{{end}}</p>
  </div>
  {{else}}
  <h1>Add a registration</h1>
  {{end}}
  {{template "errorNotice" $}}
  {{with $.GetFieldError "badgeCode"}}{{template "notice" createMap "Tone" "error" "Text" .}}{{end}}
  <form class="card stack form" method="post">
    {{template "csrfField" $}}
    {{if .Stored}}{{with .Original}}
    <input type="hidden" name="original.fullName" value="{{.FullName}}">
    <input type="hidden" name="original.email" value="{{.Email}}">
    <input type="hidden" name="original.category" value="{{.Category}}">
    <input type="hidden" name="original.status" value="{{.Status}}">
    {{range .Products}}<input type="hidden" name="original.products" value="{{.}}">{{end}}
    {{end}}{{end}}
    {{template "textField" createMap "View" $ "Name" "fullName" "Label" "Full name" "Value" .FullName "IsRequired" true}}
    {{template "textField" createMap "View" $ "Name" "email" "Label" "Email" "Value" .Email "Type" "email" "Hint" "They sign in to the app with it. Without one, they check in by name."}}
    {{template "textField" createMap "View" $ "Name" "category" "Label" "Category" "Value" .Category "Hint" "Shown on the badge, such as Physician or Resident."}}
    {{template "choiceField" createMap "View" $ "Name" "products" "Label" "Registered for" "Type" "checkbox" "Options" .ListProductOptions}}
    {{template "choiceField" createMap "View" $ "Name" "status" "Label" "Status" "Type" "radio" "Options" .ListStatusOptions}}
    {{if .Stored}}
    <p class="caption">Importing the same list again does not undo a correction made here.</p>
    {{else}}
    {{template "textField" createMap "View" $ "Name" "registrationId" "Label" "Registration ID (optional)" "Value" .RegistrationID "Hint" "Leave it empty, and one is made for you."}}
    {{end}}
    <div class="actions spread">
      <button class="button primary">{{if .Stored}}Save changes{{else}}Add registration{{end}}</button>
      {{with .Stored}}
      <a class="button plain danger" href="/console/registrations/delete?id={{.RegistrationID}}">{{template "icon" "trash"}}Delete</a>
      {{end}}
    </div>
  </form>
  {{with .Stored}}{{if .Email}}
  <form class="card stack" method="post" action="/console/registrations/reset-sign-in?id={{.RegistrationID}}">
    {{template "csrfField" $}}
    <h2>Locked out of the app?</h2>
    <p class="muted">After too many codes or wrong tries, the app makes them wait. A reset lets them try again at once.</p>
    <div class="actions"><button class="button">Reset sign-in limits</button></div>
  </form>
  {{end}}{{end}}
</div>
{{end}}
{{end}}
