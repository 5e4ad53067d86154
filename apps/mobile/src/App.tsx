import "../global.css";
import "@twotide/i18n/pluralRulesPolyfill";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RenderErrorScreen } from "./components/root/RenderErrorScreen";
import { SessionRouter } from "./components/root/SessionRouter";
import { ClockProvider } from "./contexts/ClockContext";
import { LocaleProvider } from "./contexts/LocaleContext";
import { ServicesContext } from "./contexts/ServicesContext";
import { SessionContext } from "./contexts/SessionContext";
import type { AppServices } from "./services/appServices";
import { createSession } from "./session/createSession";
import { FONT_SOURCES } from "./theme/fonts";
import { ThemeProvider } from "./theme/ThemeContext";

void SplashScreen.preventAutoHideAsync();

type AppProps = {
  services: AppServices;
  /** Rendered over the Welcome screen, inside the app's providers. */
  welcomeAccessory?: ReactNode;
};

export function App({ services, welcomeAccessory }: AppProps): ReactNode {
  const [session] = useState(() => createSession(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void session.restoreSession().then(() => setIsRestored(true));
    return () => void session.closeStores();
  }, [session]);

  // The splash screen stays until the stored theme is known, so no other theme flashes.
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ClockProvider>
                <LocaleProvider>
                  <ThemeProvider>
                    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                      <SessionRouter welcomeAccessory={welcomeAccessory} />
                    </ErrorBoundary>
                  </ThemeProvider>
                </LocaleProvider>
              </ClockProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
}
