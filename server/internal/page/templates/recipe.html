{{define "title"}}{{.Film}} in {{.Developer}}{{end}}
{{define "heading"}}{{.Film}}{{end}}

{{define "head"}}
<meta property="og:site_name" content="Wetside">
<meta property="og:title" content="{{template "title" .}}">
<meta property="og:description" content="{{.Base.Duration}} at {{.Base.Celsius}}, EI {{.EI}}">
<meta property="og:url" content="{{.URL}}">
{{with .PreviewImageURL}}<meta property="og:image" content="{{.}}">{{end}}
{{end}}

{{define "introduction"}}
<p class="subtitle">{{.Developer}}</p>
<ul class="tags">{{range .Tags}}<li>{{.}}</li>{{end}}</ul>
<dl class="figures">
  <div><dt>Time</dt><dd>{{.Base.Duration}}</dd></div>
  <div><dt>{{.Base.Fahrenheit}}</dt><dd>{{.Base.Celsius}}</dd></div>
  <div><dt>EI</dt><dd>{{.EI}}</dd></div>
  {{if .RatingCount}}<div><dt>{{.RatingCount}} {{if eq .RatingCount 1}}rating{{else}}ratings{{end}}</dt><dd>{{printf "%.1f" .RatingAvg}}</dd></div>{{end}}
</dl>
{{end}}

{{define "content"}}
<a class="button" href="wetside://combinations/{{.ID}}">Open in Wetside</a>
{{range .Cautions}}<p class="notice">{{.}}</p>{{end}}

{{with .Photos}}
<h2>Sample photos</h2>
<ul class="gallery">
  {{range .}}<li><a href="{{.DisplayPath}}"><img src="{{.DisplayPath}}" width="{{.Width}}" height="{{.Height}}" alt="Sample photo on {{$.Film}}" loading="lazy"></a></li>{{end}}
</ul>
{{end}}

{{if gt (len .Times) 1}}
<h2>Time and temperature</h2>
<ul class="card rows">
  {{range .Times}}
  <li{{if .IsBase}} class="highlighted"{{end}}>
    <span>{{.Celsius}} <span class="secondary">· {{.Fahrenheit}}{{if .IsComputed}} · computed{{end}}</span></span>
    <b>{{.Duration}}</b>
  </li>
  {{end}}
</ul>
{{end}}

<h2>Agitation</h2>
<div class="card">
  <p><b>{{.Agitation.Name}}</b></p>
  <p class="secondary">{{.Agitation.Description}}</p>
  <svg class="strip" aria-hidden="true">
    <rect class="track" y="9" width="100%" height="6" rx="3"/>
    {{range .Agitation.Bars}}<rect x="{{printf "%.2f" .StartPercent}}%" width="{{printf "%.2f" .WidthPercent}}%" height="24" rx="2"/>{{end}}
  </svg>
</div>

{{with .Steps}}
<h2>Steps</h2>
<ol class="card rows">
  {{range .}}
  <li{{if .IsDevelop}} class="highlighted"{{end}}>
    <span>{{.Name}}{{with .Details}}<small class="secondary">{{.}}</small>{{end}}</span>
    <b>{{.Duration}}</b>
  </li>
  {{end}}
</ol>
{{end}}

{{with .Notes}}
<h2>Notes</h2>
<div class="card">{{range .}}<p class="notes">{{.}}</p>{{end}}</div>
{{end}}

<h2>Source</h2>
<div class="card">{{range .Credits}}<p class="secondary">{{.}}</p>{{end}}</div>
{{end}}
