import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";

import { OverlayHost } from "../components/common/Overlay";
import { ToastProvider } from "../components/common/ToastProvider";
import { useTheme } from "../theme/ThemeContext";

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={theme}>
      <ToastProvider>
        <OverlayHost>{children}</OverlayHost>
      </ToastProvider>
    </NavigationContainer>
  );
}
