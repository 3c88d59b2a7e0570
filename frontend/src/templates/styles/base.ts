/**
 * The layout that all templates share; each template sets the variables. Nothing is floated or
 * positioned, because such text is painted, and so extracted, out of order.
 */
export const BASE_CSS = `
  body { color: var(--text); line-height: calc(var(--leading) * var(--leading-scale)); }
  h1, h2 { color: var(--accent); line-height: calc(1.2 * var(--leading-scale)); }
  p { margin-top: var(--line-gap); }
  header p { color: var(--muted); }
  header .headline { margin-bottom: 4pt; color: var(--text); font-size: 1.16em; }
  section:not(:first-child) { margin-top: var(--section-gap); }
  .group { break-inside: avoid; }
  .group + .group > .entry:first-child { margin-top: var(--entry-gap); }
  .entry { color: var(--muted); }
  .entry b { color: var(--text); }
  .detail { display: inline-block; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 2.5em; }
  .bullet { padding-inline-start: 1.2em; text-indent: -1em; }
  .bullet::before {
    content: "•";
    display: inline-block;
    width: 1em;
    text-indent: 0;
    color: var(--accent);
  }
`;
