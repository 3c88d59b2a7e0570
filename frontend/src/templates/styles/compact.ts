/** Small sans-serif type and banded green headings, to fit a long career on fewer pages. */
export const COMPACT_CSS = `
  :root {
    --text: #17211f;
    --muted: #48544f;
    --accent: #0d5c50;
    --leading: 1.28;
    --line-gap: 2.5pt;
    --entry-gap: 6pt;
    --section-gap: 10pt;
  }
  body { font-family: var(--sans); font-size: 0.95rem; }
  h1 { font-size: 2rem; color: var(--text); }
  h2 {
    font-size: 1.1rem;
    margin-bottom: 5pt;
    padding: 2.5pt 7pt;
    border-inline-start: 3pt solid;
    background: #e2f0ec;
  }
`;
