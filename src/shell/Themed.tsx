import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { applySystemTheme } from "@/platform/systemTheme";
import { useSetting } from "@/store/settings";
import { SchemeContext } from "@/ui/theme";
import { palettes } from "@/ui/tokens";

/** Applies the Appearance setting to our screens, the navigator and the system's own controls at once. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSetting("appearance");
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? system : appearance;
  const { background, accent, text, surface, rule } = palettes[scheme];
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;

  useEffect(() => applySystemTheme(appearance, background), [appearance, background]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <NavigationContainer
        theme={{
          ...base,
          colors: { ...base.colors, background, text, primary: accent, card: surface, border: rule },
        }}
        documentTitle={{ formatter: () => "Hat Mockup" }}
      >
        {children}
      </NavigationContainer>
    </SchemeContext>
  );
}
