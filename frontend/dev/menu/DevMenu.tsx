import { useEffect } from "react";
import { Modal, type ViewStyle } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Icon, Screen, Touchable } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useDisclosure } from "@/hooks/useDisclosure";

import type { FakeBilling } from "../FakeBilling";
import { BillingControls } from "./BillingControls";
import { TestLogins } from "./TestLogins";

// Tailwind generates only the classes that src/ uses.
const BUTTON_STYLE: ViewStyle = {
  position: "absolute",
  top: "33%",
  end: 0,
  width: 20,
  height: 44,
  alignItems: "center",
  justifyContent: "center",
  borderTopStartRadius: 8,
  borderBottomStartRadius: 8,
  backgroundColor: colors.surface.DEFAULT,
};

export function DevMenu({ billing }: { billing: FakeBilling }) {
  const { isOpen, open, close } = useDisclosure();

  useEffect(() => billing.manageRequests.subscribe(open), [billing, open]);

  return (
    <>
      <Touchable
        testID="dev-menu-button"
        accessibilityLabel="Open dev menu"
        hitSlop={12}
        style={BUTTON_STYLE}
        onPress={open}
      >
        <Icon name="construct" size={12} tone="hint" />
      </Touchable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={close}>
        <SafeAreaProvider>
          <Screen title="Dev menu" onBack={close}>
            <TestLogins onSignedIn={close} />
            <BillingControls billing={billing} />
          </Screen>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}
