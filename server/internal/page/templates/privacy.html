{{define "title"}}Privacy{{end}}

{{define "introduction"}}<p class="subtitle">No ads, no analytics, no tracking.</p>{{end}}

{{define "content"}}
<h2>Without an account</h2>
<div class="card prose">
  <p>Your combinations, development log and settings stay on your phone. The app contacts this server only to update the catalogue and to show the community.</p>
  <p>The server uses your IP address to limit how often it can be called, and it may appear in the server’s logs.</p>
</div>

<h2>With an account</h2>
<div class="card prose">
  <p>The server stores:</p>
  <ul>
    <li>your email address, to send you sign-in codes; other members never see it</li>
    <li>your display name</li>
    <li>your combinations and agitation schemes, to keep your phones in sync</li>
    <li>your ratings, reports and blocked members, and which public recipes you have run</li>
    <li>the sample photos that you add</li>
  </ul>
  <p>Your development log is never uploaded. Nothing is sold or used for advertising.</p>
</div>

<h2>What others see</h2>
<div class="card prose">
  <p>A combination is private until you share it. After that, anyone can see it, with its notes, its photos and your display name. Unsharing hides it again, but members who saved or duplicated it keep their copy.</p>
  <p>Location and all other metadata are removed from a photo before anyone can see it, and the original file is deleted.</p>
</div>

<h2>Your choices</h2>
<div class="card prose">
  <p>Export your data in the app’s Settings. Delete your account there or <a href="/delete-account">on this site</a>.</p>
  <p>For any other request about your data, write to <a href="mailto:{{.ContactEmail}}">{{.ContactEmail}}</a>.</p>
</div>
{{end}}
