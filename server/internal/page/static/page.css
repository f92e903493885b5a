@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('ibm-plex-sans-latin-400-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 700;
  font-display: swap;
  src: url('ibm-plex-sans-latin-700-normal.woff2');
}

:root {
  color-scheme: light dark;
  --background: #faf7f2;
  --surface: #ffffff;
  --text: #1c1714;
  --secondary: #6b6058;
  --border: #e9e2d8;
  --accent: #c2410c;
  --on-accent: #ffffff;
  --tint: #ffedd5;
  --accent-text: #9a3412;
  --error: #b91c1c;
  --hero: #c2410c;
  --on-hero: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #100d0b;
    --surface: #1d1815;
    --text: #f7f1ea;
    --secondary: #a89c91;
    --border: #332a24;
    --accent: #fba94c;
    --on-accent: #1c1208;
    --tint: #3a2410;
    --accent-text: #fba94c;
    --error: #f87171;
    --hero: #3a2410;
    --on-hero: #f7f1ea;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--accent-text);
}
h1 {
  font-size: 2rem;
  line-height: 1.15;
}
h2 {
  margin: 28px 4px 10px;
  color: var(--accent-text);
  font-size: 0.8125rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.column {
  max-width: 640px;
  margin: 0 auto;
  padding: 20px;
}
.secondary {
  color: var(--secondary);
}

.hero {
  padding-bottom: 4px;
  border-radius: 0 0 28px 28px;
  background: var(--hero);
  color: var(--on-hero);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 28px;
  font-weight: 700;
}
.brand img {
  border: 1px solid rgb(255 255 255 / 35%);
  border-radius: 10px;
}
.subtitle {
  margin-top: 4px;
  font-size: 1.125rem;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
  list-style: none;
}
.tags li {
  padding: 3px 10px;
  border-radius: 12px;
  background: rgb(0 0 0 / 18%);
  font-size: 0.8125rem;
  font-weight: 700;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px 12px;
  margin-top: 16px;
  padding: 14px 8px;
  border-radius: 20px;
  background: rgb(0 0 0 / 18%);
  text-align: center;
}
.figures div {
  display: flex;
  flex-direction: column-reverse;
}
.figures dd {
  font-size: clamp(1.125rem, 5.6vw, 1.625rem);
  font-weight: 700;
}
.figures dt {
  font-size: 0.8125rem;
}

.card {
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(28 23 20 / 6%);
  outline: none;
}
.card + .card {
  margin-top: 16px;
}
.notice {
  margin-top: 16px;
  padding: 14px 20px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--accent-text);
}
.notes {
  white-space: pre-line;
}
.prose > * + * {
  margin-top: 12px;
}
.prose ul {
  padding-left: 20px;
}

.rows {
  padding-block: 6px;
  list-style: none;
}
.rows li {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: baseline;
  gap: 12px;
  padding: 11px 0;
}
.rows li + li {
  border-top: 1px solid var(--border);
}
.rows li::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background: var(--border);
}
.rows .highlighted::before {
  background: var(--accent);
}
.rows small {
  display: block;
  font-size: 0.875rem;
}

.strip {
  display: block;
  width: 100%;
  height: 24px;
  margin: 12px 0 4px;
  fill: var(--accent);
}
.strip .track {
  fill: var(--border);
}

.gallery {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  list-style: none;
}
.gallery li:first-child:nth-last-child(odd) {
  grid-column: span 2;
}
.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 3 / 2;
  border-radius: 16px;
  background: var(--border);
  color: var(--secondary);
  object-fit: cover;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.button.destructive {
  background: var(--error);
}
.button.plain {
  background: none;
  color: var(--accent-text);
}

label {
  display: block;
  margin-bottom: 6px;
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--secondary);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
input:focus {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
}
.error {
  margin: 8px 0 14px;
  color: var(--error);
}

footer {
  text-wrap: balance;
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px 8px;
}
