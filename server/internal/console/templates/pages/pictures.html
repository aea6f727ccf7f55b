{{define "title"}}Pictures{{end}}

{{define "head"}}
<link rel="stylesheet" href="{{getStaticURL "styles/pictures.css"}}">
{{if or .Data.Speakers .Data.Attractions}}<script type="module" src="{{getStaticURL "scripts/pictures.js"}}"></script>{{end}}
{{end}}

{{define "content"}}
<div class="page-heading">
  <h1>Pictures</h1>
  {{template "programmeTabs" "Pictures"}}
</div>
{{if or .Data.Speakers .Data.Attractions}}
<section class="card stack">
  <h2>Add several at once</h2>
  <p class="muted">Name each file after its speaker or attraction, such as <strong>Salma Nour.jpg</strong>. Capitals, accents and Dr or Prof. do not matter. Pictures are published as soon as they are uploaded.</p>
  <div class="field">
    <label for="picture-files">JPEG, PNG or WebP files, up to 10 MB each</label>
    <input id="picture-files" type="file" accept="image/jpeg,image/png,image/webp" data-max-size="{{getMaxUploadSize}}" multiple>
  </div>
</section>
<div id="picture-report" class="notices" role="status"></div>
<div id="gallery" class="stack">{{template "gallery" .Data}}</div>
<template id="neutral-notice">{{template "notice" createMap "Tone" "neutral" "Text" ""}}</template>
<template id="success-notice">{{template "notice" createMap "Tone" "success" "Text" ""}}</template>
<template id="error-notice">{{template "notice" createMap "Tone" "error" "Text" ""}}</template>
{{else}}
{{template "unpublishedState" "Publish your speakers and attractions first. You can then add their pictures here."}}
{{end}}
{{end}}

{{define "gallery"}}
{{with .Speakers}}<h2 class="section-heading">Speakers</h2>{{template "ownerList" .}}{{end}}
{{with .Attractions}}<h2 class="section-heading">Attractions</h2>{{template "ownerList" .}}{{end}}
{{end}}

{{define "ownerList"}}
<ul class="owners">
  {{range .}}
  <li class="card owner {{.Entity}}" data-owner-key="{{.Key}}">
    {{if isFileURL .URL}}<img class="thumbnail" src="{{.URL}}" alt="" loading="lazy">
    {{else}}<span class="thumbnail">{{template "icon" (or (and (eq .Entity "speaker") "user") "image")}}</span>{{end}}
    <div>
      <strong><bdi>{{.Name}}</bdi></strong>
      {{if and .URL (not (isFileURL .URL))}}<span class="caption">Linked from the workbook</span>{{end}}
      <div class="owner-actions">
        <label class="button plain">
          {{if .URL}}Replace{{else}}Add picture{{end}}<span class="visually-hidden"> for {{.Name}}</span>
          <input class="visually-hidden" type="file" accept="image/jpeg,image/png,image/webp">
        </label>
        {{if .URL}}<button class="button plain quiet" aria-label="Remove the picture of {{.Name}}">Remove</button>{{end}}
      </div>
    </div>
  </li>
  {{end}}
</ul>
{{end}}
