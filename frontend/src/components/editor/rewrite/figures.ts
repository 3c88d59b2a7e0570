import { FIGURE_PLACEHOLDER } from "@/utils/placeholder";

const UNIT_SYMBOLS = [..."%％٪$€£¥₹₩₽"];

export function countPlaceholders(text: string): number {
  return text.split(FIGURE_PLACEHOLDER).length - 1;
}

/** Removes a unit that `adjacentCharacters` already supply: "30%" for "by [?]%" becomes "30". */
function removeRepeatedUnit(figure: string, adjacentCharacters: string): string {
  const unit = UNIT_SYMBOLS.find((symbol) => adjacentCharacters.includes(symbol));
  return (unit ? figure.replace(unit, "") : figure).trim();
}

/** Replaces the placeholders of `text` with `figures`, in order. A blank figure replaces none. */
export function fillPlaceholders(text: string, figures: readonly string[]): string {
  const [firstPart = "", ...otherParts] = text.split(FIGURE_PLACEHOLDER);
  let filledText = firstPart;
  for (const [index, part] of otherParts.entries()) {
    const adjacentCharacters = filledText.trimEnd().slice(-1) + part.trimStart().charAt(0);
    const figure = removeRepeatedUnit(figures[index] ?? "", adjacentCharacters);
    filledText += (figure || FIGURE_PLACEHOLDER) + part;
  }
  return filledText;
}
