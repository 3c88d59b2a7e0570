interface ScriptTypography {
  /** Font families of iOS, then of Android and Linux. */
  sansFamilies: string[];
  serifFamilies: string[];
  /** Multiplies a template's line height, so that tall glyphs do not touch. */
  leadingScale: number;
  /** The value of `1rem` in points. Arabic and Devanagari look smaller than Latin at equal size. */
  baseFontSize: number;
}

const LATIN_TYPOGRAPHY: ScriptTypography = {
  sansFamilies: ["Helvetica Neue", "Roboto", "Noto Sans"],
  serifFamilies: ["Charter", "Georgia", "Noto Serif"],
  leadingScale: 1,
  baseFontSize: 10,
};

const TYPOGRAPHY_BY_LANGUAGE: Record<string, ScriptTypography> = {
  ar: {
    sansFamilies: ["Geeza Pro", "Noto Sans Arabic"],
    serifFamilies: ["Geeza Pro", "Noto Naskh Arabic"],
    leadingScale: 1.15,
    baseFontSize: 11,
  },
  hi: {
    sansFamilies: ["Kohinoor Devanagari", "Noto Sans Devanagari"],
    serifFamilies: ["Devanagari Sangam MN", "Noto Serif Devanagari"],
    leadingScale: 1.15,
    baseFontSize: 11,
  },
  ja: {
    sansFamilies: ["Hiragino Sans", "Noto Sans CJK JP"],
    serifFamilies: ["Hiragino Mincho ProN", "Noto Serif CJK JP"],
    leadingScale: 1.15,
    baseFontSize: 10,
  },
  ko: {
    sansFamilies: ["Apple SD Gothic Neo", "Noto Sans CJK KR"],
    serifFamilies: ["Apple SD Gothic Neo", "Noto Serif CJK KR"],
    leadingScale: 1.15,
    baseFontSize: 10,
  },
  zh: {
    sansFamilies: ["PingFang SC", "Noto Sans CJK SC"],
    serifFamilies: ["PingFang SC", "Noto Serif CJK SC"],
    leadingScale: 1.15,
    baseFontSize: 10,
  },
};

function formatFamilies(families: string[]): string {
  return [...new Set(families)].map((family) => `"${family}"`).join(", ");
}

/** Defines `--sans`, `--serif`, `--leading-scale` and `1rem`. All fonts are system fonts. */
export function getTypographyCss(language: string): string {
  const script = TYPOGRAPHY_BY_LANGUAGE[language] ?? LATIN_TYPOGRAPHY;
  const sansFamilies = [...LATIN_TYPOGRAPHY.sansFamilies, ...script.sansFamilies];
  const serifFamilies = [...LATIN_TYPOGRAPHY.serifFamilies, ...script.serifFamilies];
  return `
    :root {
      --sans: ${formatFamilies(sansFamilies)}, sans-serif;
      --serif: ${formatFamilies(serifFamilies)}, serif;
      --leading-scale: ${script.leadingScale};
      font-size: ${script.baseFontSize}pt;
    }
  `;
}
