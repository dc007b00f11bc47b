:root {
  color-scheme: light dark;
  --accent: light-dark(#b23a22, #f29274);
  --border: light-dark(#e8dfd1, #2f2b3a);
}
body {
  max-width: 1040px;
  margin: 0 auto;
  padding: 40px 20px;
  background: light-dark(#faf6ef, #14121a);
  color: light-dark(#221b16, #f5efe6);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header,
article {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
}
h1 {
  margin: 0 0 20px;
  font:
    600 32px Georgia,
    serif;
}
h2 {
  margin: 0 0 6px;
  font:
    600 20px Georgia,
    serif;
}
p {
  margin: 0;
  color: light-dark(#6a6056, #aba3b5);
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
}
main .columns {
  align-items: start;
}
.card {
  padding: 20px 22px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: light-dark(#ffffff, #1f1c27);
}
.time {
  margin: 24px 4px 12px;
}
button {
  margin: 14px 6px 0 0;
  padding: 9px 13px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f9e6df, #3a2426);
  color: var(--accent);
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}
button:hover {
  background: var(--accent);
  color: light-dark(#ffffff, #26110a);
}
article {
  padding: 12px 0;
}
article + article {
  border-top: 1px solid var(--border);
}
code {
  font-size: 22px;
  font-weight: 600;
  letter-spacing: 0.08em;
  user-select: all;
}
