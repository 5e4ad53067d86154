import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { useDeviceSetting } from "../contexts/SessionContext";
import { useRequiredContext } from "../contexts/useRequiredContext";
import themes from "./themes.json";
import type { Palette } from "./tokens";

type Theme = { colors: Palette; colorScheme: "light" | "dark" };

const ThemeContext = createContext<Theme | null>(null);

function createCssVariables(colors: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color])),
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useDeviceSetting("theme");
  const colorMode = useDeviceSetting("colorMode");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = colorMode === "system" ? systemScheme : colorMode;
  const colors = themes[themeName][colorScheme];

  const theme = useMemo<Theme>(() => ({ colors, colorScheme }), [colors, colorScheme]);
  const cssVariables = useMemo(() => createCssVariables(colors), [colors]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <View className="flex-1" style={cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeContext");
}
