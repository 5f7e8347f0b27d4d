import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";

import type { StackRoutes } from "@/lib/routes";
import { useThemeColors } from "@/theme/theme-provider";

import { PUBLISHER } from "../../publisher.config";

const LINK_PREFIX = `${PUBLISHER.linkScheme}://`;
const ARTICLE_PATH = /^article\/[^/?#]+/;

const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  filter: (url) =>
    url.startsWith(LINK_PREFIX) &&
    ARTICLE_PATH.test(url.slice(LINK_PREFIX.length)),
  config: {
    initialRouteName: "Tabs",
    screens: { Tabs: "", Article: "article/:articleId" },
  },
};

const HOME_STATE = { routes: [{ name: "Tabs" }] };

interface NavigationRootProps {
  /** Opens Home instead of the link that launched the app. */
  shouldIgnoreLaunchLink: boolean;
  children: ReactNode;
}

export function NavigationRoot({
  shouldIgnoreLaunchLink,
  children,
}: NavigationRootProps): ReactElement {
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer
      direction="rtl"
      theme={theme}
      linking={LINKING}
      initialState={shouldIgnoreLaunchLink ? HOME_STATE : undefined}
    >
      {children}
    </NavigationContainer>
  );
}
