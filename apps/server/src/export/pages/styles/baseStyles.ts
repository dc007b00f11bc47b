export const BASE_STYLES = `
:root { color-scheme: light dark; --serif: Fraunces, Georgia, serif; }
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
body {
  background: var(--background); color: var(--text);
  font: 1rem/1.4 'DM Sans', system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, h3 { font-family: var(--serif); font-weight: 600; line-height: 1.2; }
h1 { font-size: clamp(1.75rem, 6vw, 2.75rem); letter-spacing: -0.015em; }
h2 { font-size: 1.375rem; margin-bottom: 16px; }
h3 { font-size: 1.1875rem; }
strong { font-weight: 600; }
ul, ol { list-style: none; }
a { color: inherit; text-underline-offset: 3px; }
a:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
img, video, audio { display: block; width: 100%; }
footer { padding: 56px 20px 40px; text-align: center; text-wrap: balance; }
time { display: inline-block; }
footer, .detail { color: var(--textMuted); font-size: 0.875rem; }

.definitions { position: absolute; width: 0; height: 0; }
.icon {
  width: 24px; height: 24px; flex: none; fill: none;
  stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
.envelope { rotate: -3deg; filter: drop-shadow(0 10px 14px rgb(40 24 12 / 0.22)); }
.envelope text {
  fill: var(--onPhoto); font: 600 25px var(--serif);
  text-anchor: middle; dominant-baseline: central;
}
.card {
  background: var(--surface); border: 1px solid var(--border); border-radius: 22px;
  overflow: hidden; text-decoration: none; break-inside: avoid;
}
a.card:hover { border-color: var(--borderStrong); }
.cover {
  position: relative; display: grid; place-items: center; overflow: hidden;
  background: color-mix(in srgb, var(--body) 30%, var(--background));
}
.cover img { position: absolute; inset: 0; height: 100%; object-fit: cover; }
.warning { display: grid; gap: 8px; padding: 20px; border-radius: 22px; background: var(--dangerMuted); }
.warning h3 { color: var(--danger); }
.warning ul { padding-left: 20px; list-style: disc; font-size: 0.875rem; }
.multiline { unicode-bidi: plaintext; }
.multiline span { white-space: pre-wrap; }
`;
