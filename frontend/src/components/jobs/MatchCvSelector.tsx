import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Icon, OptionSheet, Text, Touchable } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMatchCv } from "@/queries/matchCv";

const MIN_SEARCHABLE_CV_COUNT = 9;

/** Names the CV that jobs are matched to and changes it. Without a CV, links to the CVs tab. */
export function MatchCvSelector() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const { cv, cvs, isResolved, selectCv } = useMatchCv();
  if (!isResolved) return null;

  const label = cv ? t("jobs.matchCv.current", { title: cv.title }) : t("jobs.matchCv.missing");
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        disabled={!isOnline}
        onPress={cv ? sheet.open : () => router.navigate("/cvs")}
        className="min-h-11 flex-row items-center gap-1.5 py-2"
      >
        <Icon name="document-text-outline" size={16} tone={isOnline ? "accent" : "tertiary"} />
        <Text
          variant="label"
          tone={isOnline ? "accent" : "tertiary"}
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Text>
        {isOnline && (
          <Icon name={cv ? "chevron-down" : "chevron-forward"} size={16} tone="accent" />
        )}
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("jobs.matchCv.label")}
        options={cvs.map(({ id, title, parentCvId }) => ({
          value: id,
          label: title,
          icon: parentCvId === null ? "document-text-outline" : "sparkles-outline",
        }))}
        isSearchable={cvs.length >= MIN_SEARCHABLE_CV_COUNT}
        value={cv?.id ?? null}
        onChange={selectCv}
      />
    </>
  );
}
