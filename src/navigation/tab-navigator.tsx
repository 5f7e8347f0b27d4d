import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { FloatingTabBar } from "@/components/layout/floating-tab-bar";
import { useRuntime } from "@/hooks/use-runtime";
import type { TabRoutes } from "@/lib/routes";

import { ScreenFrame } from "./screen-frame";
import { TAB_SCREEN_LOADERS } from "./screen-loaders";

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_NAMES = Object.keys(TAB_SCREEN_LOADERS) as (keyof TabRoutes)[];

export function TabNavigator(): ReactElement {
  const { availableFeatures } = useRuntime();
  const tabNames = TAB_NAMES.filter(
    (name) => name !== "Video" || availableFeatures.video,
  );

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenFrame routeName={route.name} hasBackButton={false}>
          {children}
        </ScreenFrame>
      )}
    >
      {tabNames.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={TAB_SCREEN_LOADERS[name]}
        />
      ))}
    </Tabs.Navigator>
  );
}
