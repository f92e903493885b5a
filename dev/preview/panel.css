body {
  margin: 0;
  background: #2b2622;
  color: #f7f1ea;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

iframe {
  width: 390px;
  height: min(844px, calc(100vh - 56px));
  border: 8px solid black;
  border-radius: 40px;
  background: black;
}

aside {
  width: 320px;
}

h2 {
  margin: 24px 0 8px;
  color: #fba94c;
  font-size: 12px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

label {
  display: flex;
  justify-content: space-between;
  padding: 6px 0;
}

ol {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
  white-space: pre-wrap;
  font-variant-numeric: tabular-nums;
}

@media (max-width: 600px) {
  #root {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
