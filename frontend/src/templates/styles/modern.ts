/** Sans-serif type, a large blue name over a heavy rule, and open spacing. */
export const MODERN_CSS = `
  :root {
    --text: #1b2433;
    --muted: #4d586a;
    --accent: #1d4fb8;
    --leading: 1.4;
    --line-gap: 3pt;
    --entry-gap: 10pt;
    --section-gap: 16pt;
  }
  body { font-family: var(--sans); font-size: 1rem; }
  header { padding-bottom: 12pt; border-bottom: 3pt solid var(--accent); }
  h1 { font-size: 3rem; margin-bottom: 4pt; }
  h2 { font-size: 1.3rem; margin-bottom: 5pt; }
`;
