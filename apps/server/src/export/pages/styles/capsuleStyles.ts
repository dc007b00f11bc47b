export const CAPSULE_STYLES = `
.capsule { position: relative; }
.capsule nav { position: absolute; z-index: 1; top: 16px; left: 16px; }
.capsule nav a, .button {
  display: flex; align-items: center; gap: 2px; min-height: 44px; padding: 0 18px;
  border-radius: 999px; font-size: 0.875rem; font-weight: 600; text-decoration: none;
}
.capsule nav a { padding-left: 10px; background: var(--surface); }
.capsule > .cover { height: 340px; padding-top: 16px; }
.capsule > .cover .envelope { width: 230px; }
.capsule > a.cover { height: clamp(320px, 56vh, 620px); }
.capsule main {
  position: relative; display: flex; flex-direction: column; gap: 28px;
  max-width: 760px; margin: -28px auto 0; padding: 28px 20px 0;
  border-radius: 28px 28px 0 0; background: var(--background);
}
@media (min-width: 800px) {
  .capsule > .cover { height: 400px; padding: 0 0 64px; }
  .capsule > .cover .envelope { width: 300px; }
  .capsule main { gap: 36px; margin-top: -72px; padding: 48px 56px 0; }
}

.byline { display: flex; align-items: center; gap: 12px; margin-top: 16px; }
.note { font: clamp(1.125rem, 2.4vw, 1.3125rem)/1.55 var(--serif); text-wrap: pretty; }
.stack { display: grid; gap: 12px; }
.attachments:not(:has(*)) { display: none; }
.row { display: flex; align-items: center; gap: 14px; padding: 14px 16px; }
.row > div { flex: 1; }
.list .row + .row { border-top: 1px solid var(--border); }
.avatar, .file-icon, .record { flex: none; display: grid; place-items: center; }
.avatar {
  width: 40px; height: 40px; border-radius: 50%;
  background: var(--flap); color: var(--seal); font: 600 17px var(--serif);
}
.reply { display: flex; align-items: end; gap: 10px; }
.reply .card { display: grid; gap: 2px; padding: 12px 16px; border-bottom-left-radius: 6px; }

.gallery { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.gallery img { aspect-ratio: 1; border-radius: 16px; object-fit: cover; }
.gallery a:first-child:nth-last-child(odd) { grid-column: span 2; }
.gallery a:first-child:nth-last-child(odd) img { aspect-ratio: 3 / 2; }
video { max-height: 80vh; background: #000; }
audio { width: calc(100% - 32px); margin: 0 16px 16px; }
figcaption { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 12px; padding: 4px 18px; }
figcaption a { padding: 12px 0; }
.file-icon { width: 52px; height: 52px; border-radius: 14px; background: var(--surfaceMuted); }

.tiles { display: flex; flex-wrap: wrap; gap: 12px; }
.tile {
  flex: 1 1 134px; display: flex; flex-direction: column; gap: 2px; min-height: 160px; padding: 16px;
  border-radius: 22px; color: #221b16; font-size: 0.875rem;
}
.tile .icon { width: 30px; height: 30px; margin: 0 0 auto auto; }
.location { background: repeating-radial-gradient(circle at right 31px top 29px, #0000 0 25px, #33614a26 26px, #0000 27px), #ccddc6; }
.weather { background: linear-gradient(150deg, #f7dea6, #f4bd92); }
.numeral { font: 2.25rem/1.1 var(--serif); margin-right: 4px; }
.music { order: 1; width: 100%; }
.record {
  width: 52px; height: 52px; border-radius: 50%;
  background: radial-gradient(circle, #fff 2px, var(--body) 3px 10px, #0000 11px), repeating-radial-gradient(#221b16 0 2px, #403831 3px);
  box-shadow: 0 0 0 1px var(--borderStrong);
}
.button { flex: none; background: var(--accentMuted); color: var(--accent); }
`;
