import { useEffect } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Icon, Screen, Touchable } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";

import type { FakeBilling } from "../FakeBilling";
import { BillingControls } from "./BillingControls";
import { TestLogins } from "./TestLogins";

export function DevMenu({ billing }: { billing: FakeBilling }) {
  const { isOpen, open, close } = useDisclosure();

  useEffect(() => billing.manageRequests.subscribe(open), [billing, open]);

  return (
    <>
      <Touchable
        testID="dev-menu-button"
        accessibilityLabel="Open dev menu"
        hitSlop={12}
        className="absolute end-0 top-1/3 h-11 w-5 items-center justify-center rounded-s-lg bg-surface"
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
