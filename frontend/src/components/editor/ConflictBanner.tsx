import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, DocumentText, ListRow, Sheet, Text, useErrorToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";

const MAX_VISIBLE_LINE_COUNT = 3;
const VERSION_ICONS = {
  local: "phone-portrait-outline",
  remote: "cloud-download-outline",
} as const;

type Version = keyof typeof VERSION_ICONS;

interface VersionChoiceProps {
  version: Version;
  lines: string[];
  otherLines: string[];
  onChoose(version: Version): void;
}

function VersionChoice({ version, lines, otherLines, onChoose }: VersionChoiceProps) {
  const { t } = useTranslation();
  const uniqueLines = lines.filter((line) => line.trim() && !otherLines.includes(line));
  const hiddenCount = uniqueLines.length - MAX_VISIBLE_LINE_COUNT;
  return (
    <View className="gap-row pb-2">
      {uniqueLines.length > 0 && (
        <View accessible className="gap-1 px-1">
          <Text variant="captionStrong" tone="accent">
            {t(`editor.conflict.${version}Lines`)}
          </Text>
          {uniqueLines.slice(0, MAX_VISIBLE_LINE_COUNT).map((line, index) => (
            <DocumentText key={index} variant="small" tone="secondary">
              {line}
            </DocumentText>
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" tone="hint">
              {t("editor.conflict.moreLines", { count: hiddenCount })}
            </Text>
          )}
        </View>
      )}
      <ListRow
        icon={VERSION_ICONS[version]}
        title={t(`editor.conflict.${version}`)}
        subtitle={t(`editor.conflict.${version}Description`)}
        accessibilityLabel={t(`editor.conflict.${version}`)}
        hasChevron={false}
        onPress={() => onChoose(version)}
      />
    </View>
  );
}

interface ConflictBannerProps {
  localLines: string[];
  remoteLines: string[];
  onResolve(keptVersion: Version): Promise<void>;
}

export function ConflictBanner({ localLines, remoteLines, onResolve }: ConflictBannerProps) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const sheet = useDisclosure();
  const resolution = useMutation({
    mutationFn: onResolve,
    onError: showErrorToast,
  });

  function keepVersion(version: Version): void {
    sheet.close();
    resolution.mutate(version);
  }

  return (
    <>
      <Banner
        tone="warning"
        message={t("editor.conflict.message")}
        action={{
          label: t("editor.conflict.choose"),
          isLoading: resolution.isPending,
          onPress: sheet.open,
        }}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("editor.conflict.choose")}>
        <VersionChoice
          version="local"
          lines={localLines}
          otherLines={remoteLines}
          onChoose={keepVersion}
        />
        <VersionChoice
          version="remote"
          lines={remoteLines}
          otherLines={localLines}
          onChoose={keepVersion}
        />
      </Sheet>
    </>
  );
}
