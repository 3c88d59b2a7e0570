import { PortalProvider } from "@gorhom/portal";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";

import { SheetStackContext } from "./sheetContext";

/** Renders open sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetIds.length > 0 ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}
