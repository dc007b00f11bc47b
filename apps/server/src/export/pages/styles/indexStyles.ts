export const INDEX_STYLES = `
.library { max-width: 1080px; margin: auto; padding: 0 20px; }
.library header { display: grid; justify-items: center; gap: 12px; padding: 56px 0 8px; text-align: center; }
.library header .envelope { width: 144px; margin-bottom: 16px; }
.library header p { max-width: 26rem; color: var(--textMuted); }
.library section, .library .warning { margin-top: 40px; }

.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)); gap: 20px; }
.cards .card { display: flex; flex-direction: column; gap: 6px; height: 100%; padding: 0 20px 18px; }
.cards .cover { margin: 0 -20px 10px; aspect-ratio: 3 / 2; }
.cards .envelope { width: 54%; }
.cards .detail { margin-top: auto; padding-top: 4px; }
.excerpt {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  font-family: var(--serif); color: var(--textMuted);
}
`;
