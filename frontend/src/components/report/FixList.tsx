import { useTranslation } from "react-i18next";

import type { AtsFix } from "@/api/reports";
import { Button, Section } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";

import { FixCard } from "./FixCard";

const COLLAPSED_FIX_COUNT = 10;

/** Shows `fixes` in the server's order, which is by priority. */
export function FixList({ cvId, fixes }: { cvId: string; fixes: readonly AtsFix[] }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  if (fixes.length === 0) return null;

  const visibleFixes = expansion.isOpen ? fixes : fixes.slice(0, COLLAPSED_FIX_COUNT);
  const hiddenCount = fixes.length - visibleFixes.length;
  return (
    <Section title={t("report.fixes.title")} description={t("report.fixes.description")}>
      {visibleFixes.map((fix, index) => (
        <FixCard key={index} cvId={cvId} fix={fix} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t("report.fixes.showMore", { count: hiddenCount })}
          onPress={expansion.open}
        />
      )}
    </Section>
  );
}
