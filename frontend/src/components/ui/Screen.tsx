import { type ReactNode, type RefObject, useContext, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, TAB_BAR_HEIGHT } from "@/constants/theme";

import { OfflineBanner } from "./OfflineBanner";
import { BottomInsetContext, getScrollContentStyle, TabNoticeContext } from "./screenContent";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader } from "./ScreenHeader";
import { useRefreshControl } from "./useRefreshControl";
import { useScrollToFocusedInput } from "./useScrollToFocusedInput";

interface ScreenProps {
  title?: string;
  variant?: "stack" | "tab" | "plain";
  actions?: ReactNode;
  onBack?: () => void;
  /** Pinned above the keyboard, tab bar or home indicator. */
  footer?: ReactNode;
  /** When false, `children` fill the height and receive no gutter. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({
  variant = "stack",
  footer,
  isScrollable = true,
  onRefresh,
  scrollViewRef: externalRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabNotice = useContext(TabNoticeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const internalRef = useRef<ScrollView>(null);
  const scrollViewRef = externalRef ?? internalRef;
  const scrollViewProps = useScrollToFocusedInput(scrollViewRef);
  const bottomInset = insets.bottom + (variant === "tab" ? TAB_BAR_HEIGHT : 0);
  const contentBottomInset = footer ? 0 : bottomInset;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {variant !== "plain" && <ScreenHeader variant={variant} {...headerProps} />}
      <OfflineBanner />
      {variant === "tab" && tabNotice}
      {/* The keyboard covers the bottom inset, so the negative offset removes that padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={{ flex: 1 }}
      >
        <BottomInsetContext value={contentBottomInset}>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              indicatorStyle="white"
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={getScrollContentStyle(contentBottomInset, spacing.section)}
              {...scrollViewProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
        </BottomInsetContext>
        {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
