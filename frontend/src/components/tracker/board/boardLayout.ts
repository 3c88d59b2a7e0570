import type { Application, Stage } from "@/api/applications";
import { STAGES } from "@/constants/tracker";
import { getStageDate } from "@/utils/applications";
import type { TextDirection } from "@/utils/textDirection";

export const CARD_GAP = 8;
const MAX_FONT_SCALE = 2;

/** The drop targets that appear directly above the list during a drag. */
export const DROP_GRID = [STAGES.slice(0, 3), STAGES.slice(3)];
export const DROP_GRID_ROW_HEIGHT = 58;

/** A position relative to the top left corner of the list's viewport. */
export interface Point {
  x: number;
  y: number;
}

interface RowLayout {
  key: string;
  stage: Stage;
  offset: number;
  height: number;
}

export type HeaderRow = RowLayout & { type: "header"; cardCount: number };
export type CardRow = RowLayout & { type: "card"; application: Application; stageDate: string };
export type BoardRow = HeaderRow | CardRow;

function listStageCards(applications: Application[], stage: Stage) {
  return applications
    .filter((application) => application.stage === stage)
    .map((application) => ({ application, stageDate: getStageDate(application) }))
    .sort((first, second) => Date.parse(second.stageDate) - Date.parse(first.stageDate));
}

/**
 * Returns each stage's header, followed by its cards, newest first. Heights are calculated rather
 * than measured, so a drag can locate rows that the virtualized list has not rendered.
 */
export function buildBoardRows(applications: Application[], fontScale: number): BoardRow[] {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  // Vertical padding, plus the line heights of the tallest script.
  const headerHeight = Math.ceil(24 + 28 * textScale);
  const cardHeight = Math.ceil(22 + 50 * textScale) + CARD_GAP;
  const rows: BoardRow[] = [];
  let offset = 0;
  for (const stage of STAGES) {
    const cards = listStageCards(applications, stage);
    rows.push({
      type: "header",
      key: stage,
      stage,
      offset,
      height: headerHeight,
      cardCount: cards.length,
    });
    offset += headerHeight;
    for (const card of cards) {
      rows.push({
        type: "card",
        key: card.application.id,
        stage,
        offset,
        height: cardHeight,
        ...card,
      });
      offset += cardHeight;
    }
  }
  return rows;
}

export function findRow(rows: BoardRow[], contentOffset: number): BoardRow | undefined {
  return rows.find((row) => contentOffset < row.offset + row.height);
}

/** Returns the stage of the drop target at `point`, whose `y` is negative. */
export function findGridStage(
  { x, y }: Point,
  width: number,
  direction: TextDirection,
): Stage | undefined {
  const stages = DROP_GRID[DROP_GRID.length + Math.floor(y / DROP_GRID_ROW_HEIGHT)] ?? [];
  const distanceFromStart = direction === "rtl" ? width - x : x;
  return stages[Math.floor((distanceFromStart / width) * stages.length)];
}
