export const MAX_REWRITE_PROMPT_LENGTH = 300;
export const MAX_REWRITABLE_LINE_LENGTH = 3000;

/** The idle time after an edit before its draft is sent. */
export const AUTOSAVE_DELAY_MS = 800;
