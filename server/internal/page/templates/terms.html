{{define "title"}}Terms{{end}}

{{define "introduction"}}<p class="subtitle">The rules of the Wetside community.</p>{{end}}

{{define "content"}}
<h2>Times are starting points</h2>
<div class="card prose">
  <p>Catalogue times come from the makers’ documents, and community times from other photographers. Wetside comes with no guarantee of any result. Test a new combination before you use it on a roll that matters, and follow the safety instructions of your chemicals.</p>
</div>

<h2>What you share</h2>
<div class="card prose">
  <p>Your recipes and photos remain yours. By sharing them you allow Wetside to store and show them, and other people to use and copy the recipe. Share only what you have the right to share.</p>
  <p>There is no tolerance for abusive members or objectionable content. Do not post:</p>
  <ul>
    <li>hateful, threatening, harassing or sexually explicit content</li>
    <li>illegal content, or other people’s private information</li>
    <li>instructions that are dangerous or meant to ruin film</li>
    <li>spam or advertising</li>
  </ul>
</div>

<h2>Reports</h2>
<div class="card prose">
  <p>In the app you can report any shared recipe or photo, and block its author. Curators review reports within 24 hours and hide what breaks these terms. A member who breaks them can lose their account.</p>
</div>

<h2>Leaving</h2>
<div class="card prose">
  <p>You can <a href="/delete-account">delete your account</a> at any time. Send questions to <a href="mailto:{{.ContactEmail}}">{{.ContactEmail}}</a>.</p>
</div>
{{end}}
