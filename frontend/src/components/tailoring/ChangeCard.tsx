import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Cv } from "@/api/cvs";
import type { TailoredLine } from "@/api/tailoring";
import { FactWarnings } from "@/components/editor/FactWarnings";
import { TextComparison } from "@/components/editor/TextComparison";
import { Badge, Banner, Button, Card, DocumentText, IconButton } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRevertLineMutation } from "@/queries/tailoring";
import { findRow } from "@/utils/cvEdits";

interface ChangeCardProps {
  cv: Cv;
  change: TailoredLine;
}

/** The current text of a line that was reverted or edited. A removed line is struck through. */
function SupersededChange({ cv, change }: ChangeCardProps) {
  const { t } = useTranslation();
  const currentText = findRow(cv.sections, change.lineId)?.line?.text;
  return (
    <Card>
      {change.status === "reverted" ? (
        <Badge icon="arrow-undo-outline" label={t("tailoring.changes.reverted")} />
      ) : (
        <Badge icon="create-outline" label={t("tailoring.changes.edited")} />
      )}
      <DocumentText
        language={cv.language}
        variant="small"
        tone="tertiary"
        style={currentText === undefined && { textDecorationLine: "line-through" }}
      >
        {currentText ?? change.tailored}
      </DocumentText>
    </Card>
  );
}

export function ChangeCard({ cv, change }: ChangeCardProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const revert = useRevertLineMutation(cv.id);
  const { lineId, original, tailored } = change;
  useAnnouncement(revert.isSuccess ? t("tailoring.changes.reverted") : null);

  if (change.status !== "applied") return <SupersededChange cv={cv} change={change} />;
  return (
    <Card>
      <TextComparison
        oldText={original}
        newText={tailored}
        newLabel={
          original === null ? t("tailoring.changes.added") : t("tailoring.changes.tailored")
        }
        language={cv.language}
      />
      <FactWarnings warnings={change.warnings} />
      {revert.error && <Banner tone="danger" message={getErrorMessage(revert.error)} />}
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          size="compact"
          icon="arrow-undo-outline"
          label={t("tailoring.changes.revert")}
          accessibilityLabel={t("tailoring.changes.revertLabel", { text: tailored })}
          isLoading={revert.isPending}
          onPress={() => revert.mutate(lineId)}
          className="shrink"
        />
        <IconButton
          variant="filled"
          icon="create-outline"
          label={t("tailoring.changes.editLabel", { text: tailored })}
          onPress={() => router.push({ pathname: `/cv/${cv.id}/edit`, params: { lineId } })}
        />
      </View>
    </Card>
  );
}
