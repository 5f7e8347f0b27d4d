import { NavigationBar } from "expo-navigation-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
} from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "@/hooks/use-settings";
import { THEME_COLORS } from "@/theme/colors";
import { ThemeProvider } from "@/theme/theme-provider";

/** Applies the reader's theme and text size, to native controls as well. */
export function ReaderThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useSetting("theme");
  const textScale = useSetting("textScale");
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemColorScheme : theme;

  useLayoutEffect(() => nativeColorScheme.set(theme), [theme]);
  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
      <NavigationBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
