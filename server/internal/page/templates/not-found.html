{{define "title"}}This recipe isn’t available{{end}}

{{define "introduction"}}<p class="subtitle">It may have been unshared or deleted.</p>{{end}}

{{define "content"}}
<div class="card">
  <p>Check that the link is complete, or ask the person who sent it to share the recipe again.</p>
</div>
{{end}}
