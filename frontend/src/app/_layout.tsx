import { ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { RootNavigator } from "@/components/navigation/RootNavigator";
import { navigationTheme } from "@/components/navigation/theme";
import { UiProvider } from "@/components/ui";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

export default function RootLayout() {
  // The layout mounts once the fonts, the language and the session are loaded.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <UiProvider>
        <RootNavigator />
      </UiProvider>
    </ThemeProvider>
  );
}
