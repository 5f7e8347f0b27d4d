import { vars } from "nativewind";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from "react";
import { useWindowDimensions, View } from "react-native";

import { type ColorScheme, THEME_COLORS, type ThemeColors } from "./colors";

const ColorSchemeContext = createContext<ColorScheme>("light");
const TextScaleContext = createContext(1);
const LargeTextContext = createContext(false);

const MIN_LARGE_TEXT_SCALE = 1.3;

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  textScale: number;
  children: ReactNode;
}

/** Fills its parent and defines the variables behind the colour classes. */
export function ThemeProvider({
  colorScheme,
  textScale,
  children,
}: ThemeProviderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(THEME_COLORS[colorScheme]).map(([token, color]) => [
            `--color-${token}`,
            color,
          ]),
        ),
      ),
    [colorScheme],
  );

  return (
    <ColorSchemeContext value={colorScheme}>
      <TextScaleContext value={textScale}>
        <LargeTextContext value={textScale * fontScale >= MIN_LARGE_TEXT_SCALE}>
          <View className="flex-1" style={colorVariables}>
            {children}
          </View>
        </LargeTextContext>
      </TextScaleContext>
    </ColorSchemeContext>
  );
}

export function useThemeColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Colour values, for props and libraries that take no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeColorScheme()];
}

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Whether the setting and the system font scale together reach 130%. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
