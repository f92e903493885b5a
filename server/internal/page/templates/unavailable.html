{{define "title"}}This recipe didn’t load{{end}}

{{define "introduction"}}<p class="subtitle">The problem is on our side.</p>{{end}}

{{define "content"}}<a class="button" href="">Try again</a>{{end}}
