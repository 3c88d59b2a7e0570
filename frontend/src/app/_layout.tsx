import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { RootNavigator } from "@/components/navigation/RootNavigator";
import { navigationTheme } from "@/components/navigation/theme";
import { UiProvider } from "@/components/ui";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

export default function RootLayout() {
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <UiProvider>
        <RootNavigator />
      </UiProvider>
    </ThemeProvider>
  );
}
