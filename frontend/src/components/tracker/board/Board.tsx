import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import type { Application, Stage } from "@/api/applications";
import { List, Text } from "@/components/ui";
import { useApplicationActions, useEditQueueState } from "@/queries/applications";
import { announce } from "@/utils/announce";
import { triggerHaptic } from "@/utils/haptics";

import { ApplicationCard } from "./ApplicationCard";
import { type BoardRow, buildBoardRows } from "./boardLayout";
import { DragPreview } from "./DragPreview";
import { DropGrid } from "./DropGrid";
import { MoveSheet } from "./MoveSheet";
import { StageBar } from "./StageBar";
import { StageHeader } from "./StageHeader";
import { useCardDrag } from "./useCardDrag";

/** Row offsets start at 0, and row heights include the gap. */
const CONTENT_STYLE = { gap: 0, paddingTop: 0 };
const RENDERED_VIEWPORT_COUNT = 7;

function getRowLayout(rows: ArrayLike<BoardRow> | null | undefined, index: number) {
  return { index, offset: rows?.[index]?.offset ?? 0, length: rows?.[index]?.height ?? 0 };
}

/** A drop shows no toast, which would cover the drop targets of the next drag. */
function useDropHandler() {
  const { t } = useTranslation();
  const { updateApplication } = useApplicationActions();
  return useCallback(
    (application: Application, stage: Stage) => {
      updateApplication(application, { stage });
      triggerHaptic("success");
      announce(t("tracker.move.done", { stage: t(`tracker.stages.${stage}`) }));
    },
    [t, updateApplication],
  );
}

interface BoardProps {
  applications: Application[];
  onRefresh: () => Promise<unknown>;
}

export function Board({ applications, onRefresh }: BoardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pendingEdits = useEditQueueState((state) => state.pendingEdits);
  const rows = useMemo(() => buildBoardRows(applications, fontScale), [applications, fontScale]);
  const { gesture, scroller, pointerY, draggedRow, targetStage } = useCardDrag(
    rows,
    useDropHandler(),
  );
  const [movingId, setMovingId] = useState<string | null>(null);
  const movingApplication = applications.find(({ id }) => id === movingId);

  function renderRow({ item: row }: { item: BoardRow }) {
    const { stage, height } = row;
    if (row.type === "header") {
      return (
        <StageHeader
          stage={stage}
          height={height}
          cardCount={row.cardCount}
          isDropTarget={stage === targetStage}
        />
      );
    }
    const { id, title, company } = row.application;
    return (
      <ApplicationCard
        applicationId={id}
        title={title}
        company={company}
        stage={stage}
        stageDate={row.stageDate}
        height={height}
        isUnsynced={pendingEdits.some((edit) => edit.applicationId === id)}
        isDragged={id === draggedRow?.key}
        onRequestMove={setMovingId}
      />
    );
  }

  return (
    <>
      <StageBar
        headers={rows.filter((row) => row.type === "header")}
        onSelect={({ offset }) => scroller.scrollToOffset(offset, !isMotionReduced)}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <List
            testID="board"
            data={rows}
            renderItem={renderRow}
            getItemLayout={getRowLayout}
            windowSize={RENDERED_VIEWPORT_COUNT}
            scrollEnabled={!draggedRow}
            onRefresh={onRefresh}
            contentContainerStyle={CONTENT_STYLE}
            ListFooterComponent={
              <Text variant="caption" tone="hint" align="center" className="pt-row">
                {t("tracker.move.hint")}
              </Text>
            }
            {...scroller.listProps}
          />
          {draggedRow && (
            <DragPreview row={draggedRow} targetStage={targetStage} pointerY={pointerY} />
          )}
          {draggedRow && <DropGrid targetStage={targetStage} />}
        </View>
      </GestureDetector>
      {movingApplication && (
        <MoveSheet application={movingApplication} onClose={() => setMovingId(null)} />
      )}
    </>
  );
}
