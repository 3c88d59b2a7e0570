/** The server puts this in generated text in place of a figure that the source lacks. */
export const FIGURE_PLACEHOLDER = "[?]";

export function hasPlaceholder(text: string): boolean {
  return text.includes(FIGURE_PLACEHOLDER);
}
