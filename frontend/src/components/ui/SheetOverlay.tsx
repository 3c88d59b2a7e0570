import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { IconButton } from "./IconButton";
import { IsInsideSheetContext } from "./sheetContext";
import { Text } from "./Text";
import { useModalBehavior } from "./useModalBehavior";

const FADE_DURATION_MS = 160;
const SURFACE_STYLE = {
  backgroundColor: colors.sheet,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

export interface SheetOverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// Replaces the library's handle, which has an untranslated accessibility label.
function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-surface-pressed" />;
}

export function SheetOverlay({ title, onClose, children }: SheetOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const { isTopmost } = useModalBehavior(onClose);
  useAnnouncement(title);

  // Still mounted after a swipe means that `onClose` kept the sheet open, e.g. to ask for confirmation.
  useEffect(() => {
    if (swipeCount > 0) sheetRef.current?.expand();
  }, [swipeCount]);

  function handleSwipeClose() {
    setSwipeCount((count) => count + 1);
    onClose();
  }

  return (
    <Animated.View
      accessibilityViewIsModal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden onPress={() => onClose()} className="flex-1 bg-backdrop" />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.row}
        onClose={handleSwipeClose}
        style={SURFACE_STYLE}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-row px-gutter"
            style={{ paddingBottom: insets.bottom + spacing.gutter }}
          >
            <View className="-me-2 flex-row items-center gap-2">
              <Text accessibilityRole="header" variant="section" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                tone="tertiary"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}
