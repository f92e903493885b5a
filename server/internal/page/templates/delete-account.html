{{define "title"}}Delete your account{{end}}

{{define "head"}}<script type="module" src="/static/delete-account.js"></script>{{end}}

{{define "introduction"}}<p class="subtitle">You don’t need the app for this.</p>{{end}}

{{define "content"}}
<div id="steps">
  <div class="card prose">
    <p>This permanently removes your email address, display name, synced and shared combinations, photos and ratings from the server. What is stored on your phone stays there.</p>
  </div>

  <form id="email-form" class="card">
    <label for="email">Email address of your account</label>
    <input id="email" type="email" autocomplete="email" required aria-describedby="email-error">
    <p id="email-error" class="error" role="alert"></p>
    <button class="button">Send me a code</button>
  </form>

  <form id="code-form" class="card" hidden>
    <label for="code">Six-digit code sent to <span id="recipient"></span></label>
    <input id="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required aria-describedby="code-error">
    <p id="code-error" class="error" role="alert"></p>
    <button class="button destructive">Delete my account</button>
    <button id="restart" class="button plain" type="button">Ask for a new code</button>
  </form>

  <noscript><p class="notice">This form needs JavaScript. You can also write to {{.ContactEmail}}.</p></noscript>
</div>

<div id="result" class="card" tabindex="-1" hidden>
  <p><b>Your account is deleted.</b></p>
  <p class="secondary">You can keep using Wetside without one.</p>
</div>
{{end}}
