import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CoverLetter } from "@/api/coverLetters";
import { Button, ListRow, Sheet, TextField } from "@/components/ui";
import { MAX_CONTACT_LINE_COUNT, MAX_SENDER_LINE_LENGTH } from "@/constants/letters";
import { useDisclosure } from "@/hooks/useDisclosure";

type Sender = Pick<CoverLetter, "senderName" | "contactLines">;

interface SenderProps {
  sender: Sender;
  onChange: (changes: Partial<Sender>) => void;
}

function splitLines(text: string): string[] {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Keeps the text as typed, because the saved values have no blank lines or outer spaces. */
function SenderFields({ sender, onChange }: SenderProps) {
  const { t } = useTranslation();
  const [nameText, setNameText] = useState(sender.senderName);
  const [contactText, setContactText] = useState(sender.contactLines.join("\n"));

  function validateLines(lines: string[]): string | undefined {
    if (lines.length > MAX_CONTACT_LINE_COUNT) {
      return t("letters.sender.tooManyLines", { limit: MAX_CONTACT_LINE_COUNT });
    }
    const isTooLong = lines.some((line) => line.length > MAX_SENDER_LINE_LENGTH);
    return isTooLong ? t("ui.tooLong", { limit: MAX_SENDER_LINE_LENGTH }) : undefined;
  }

  return (
    <>
      <TextField
        label={t("letters.sender.name")}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        value={nameText}
        error={validateLines([sender.senderName])}
        onChangeText={(text) => {
          setNameText(text);
          onChange({ senderName: text.trim() });
        }}
      />
      <TextField
        multiline
        label={t("letters.sender.contactLines")}
        hint={t("letters.sender.contactHint")}
        autoCapitalize="none"
        autoCorrect={false}
        value={contactText}
        error={validateLines(sender.contactLines)}
        onChangeText={(text) => {
          setContactText(text);
          onChange({ contactLines: splitLines(text) });
        }}
      />
    </>
  );
}

export function SenderRow({ sender, onChange }: SenderProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t("letters.sender.title")}
        subtitle={sender.senderName || t("letters.sender.missing")}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("letters.sender.title")}>
        <SenderFields sender={sender} onChange={onChange} />
        <Button label={t("common.done")} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
