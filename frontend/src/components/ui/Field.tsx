import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above a form control and the error or hint below it. The control carries the accessible name. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  counter,
  children,
}: FieldProps) {
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" tone="secondary" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {message || counter ? (
        <View className="flex-row justify-end gap-row px-1">
          {message ? (
            <Text
              accessibilityRole={error ? "alert" : "text"}
              variant="caption"
              tone={error ? "danger" : "hint"}
              className="flex-1"
            >
              {message}
            </Text>
          ) : null}
          {counter}
        </View>
      ) : null}
    </View>
  );
}
