/* Styles of the page, the frame and the simulated system interface. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#f0e9dd, #0d0c11);
  --surface: light-dark(#ffffff, #2a2634);
  --text: light-dark(#221b16, #f5efe6);
  --text-muted: light-dark(#6a6056, #aba3b5);
  --border: light-dark(#e8dfd1, #4c465c);
  --accent: light-dark(#b23a22, #f29274);
}

html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws neither scrollbar tracks nor focus outlines around text fields. */
* {
  scrollbar-width: none;
}
:is(input, textarea):not([type='checkbox']):focus {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
  resize: none;
}

.frame,
.picker,
.notification {
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
:is(.picker, .notification) button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.frame {
  display: flex;
  flex: 1;
  gap: 5vw;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  background: var(--ground);
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid #24212b;
  border-radius: 40px;
  overflow: hidden;
  box-shadow: 0 24px 60px #0004;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.frame aside {
  width: 290px;
}
.frame h1 {
  margin: 0;
  font:
    600 30px Georgia,
    serif;
}
.frame :is(p, legend) {
  color: var(--text-muted);
}
.frame a {
  color: var(--accent);
  font-weight: 600;
}
.frame fieldset {
  margin: 28px 0 0;
  padding: 0;
  border: 0;
}
.frame legend {
  padding: 0 0 8px;
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.frame label {
  display: flex;
  justify-content: space-between;
  padding: 10px 0;
  border-top: 1px solid light-dark(#cfc3b1, #2f2b3a);
  accent-color: var(--accent);
  cursor: pointer;
}

.picker {
  width: min(280px, 70vw);
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
}
.picker::backdrop {
  background: #0007;
}
.picker input {
  box-sizing: border-box;
  width: 100%;
  margin: 12px 0;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: none;
  color: inherit;
  font:
    22px system-ui,
    sans-serif;
}
.picker footer {
  text-align: right;
}
.picker footer button {
  padding: 12px 16px;
  color: var(--accent);
  font-weight: 600;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 10px auto;
  display: flex;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 10px 34px #0004;
}
.notification button {
  padding: 14px 18px;
  text-align: left;
}
.notification button:first-child {
  flex: 1;
}
.notification strong {
  display: block;
}
