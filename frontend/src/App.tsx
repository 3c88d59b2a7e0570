import "../global.css";

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LanguageProvider } from "@/context/LanguageProvider";
import { ServicesContext } from "@/context/ServicesContext";
import { SessionProvider } from "@/context/SessionProvider";
import { useAreFontsReady } from "@/hooks/useAreFontsReady";
import { routes } from "@/routes";
import type { Services } from "@/services/types";

// After this call, the splash screen stays until the root layout hides it.
void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above every screen, with access to the services and the session. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const areFontsReady = useAreFontsReady();

  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ServicesContext value={services}>
          <SessionProvider>
            {areFontsReady && <ExpoRoot context={routes} />}
            {areFontsReady && children}
          </SessionProvider>
        </ServicesContext>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
