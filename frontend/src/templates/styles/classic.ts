/** Black serif type, a centred header and ruled headings. */
export const CLASSIC_CSS = `
  :root {
    --text: #1a1a1a;
    --muted: #444;
    --accent: #1a1a1a;
    --leading: 1.38;
    --line-gap: 3pt;
    --entry-gap: 9pt;
    --section-gap: 15pt;
  }
  body { font-family: var(--serif); font-size: 1rem; }
  header { text-align: center; }
  h1 { font-size: 2.5rem; margin-bottom: 4pt; }
  h2 { font-size: 1.25rem; margin-bottom: 6pt; padding-bottom: 3pt; border-bottom: 0.75pt solid; }
`;
