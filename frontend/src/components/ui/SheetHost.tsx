import { PortalProvider } from "@gorhom/portal";
import { type PropsWithChildren, useReducer } from "react";
import { View } from "react-native";

import { AdjustSheetCountContext } from "./sheetContext";

/** Renders open sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, adjustSheetCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  return (
    <AdjustSheetCountContext value={adjustSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </AdjustSheetCountContext>
  );
}
