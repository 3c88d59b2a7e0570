/** A tinted letterhead and burgundy serif headings over sans-serif text. */
export const EXECUTIVE_CSS = `
  :root {
    --text: #26211f;
    --muted: #5a504b;
    --accent: #74202f;
    --leading: 1.38;
    --line-gap: 3pt;
    --entry-gap: 9pt;
    --section-gap: 14pt;
  }
  body { font-family: var(--sans); font-size: 1rem; }
  header {
    padding: 14pt 18pt 15pt;
    border-top: 4.5pt solid var(--accent);
    background: #f5eee8;
    text-align: center;
  }
  h1, h2 { font-family: var(--serif); }
  h1 { font-size: 2.7rem; font-weight: 400; margin-bottom: 4pt; }
  h2 {
    font-size: 1.35rem;
    margin-bottom: 6pt;
    padding-bottom: 3pt;
    border-bottom: 0.75pt solid #d9c8bc;
  }
`;
