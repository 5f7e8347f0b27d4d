import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from "@react-navigation/stack";
import type { ReactElement } from "react";
import { Easing } from "react-native";

import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import type { StackRoutes } from "@/lib/routes";

import { ScreenFrame } from "./screen-frame";
import { STACK_SCREEN_LOADERS } from "./screen-loaders";
import { TabNavigator } from "./tab-navigator";

const Stack = createStackNavigator<StackRoutes>();
const SCREEN_NAMES = Object.keys(
  STACK_SCREEN_LOADERS,
) as (keyof typeof STACK_SCREEN_LOADERS)[];

const TRANSITION = {
  animation: "timing",
  config: { duration: 200, easing: Easing.out(Easing.ease) },
} as const;

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  transitionSpec: { open: TRANSITION, close: TRANSITION },
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

export function StackNavigator(): ReactElement {
  const isMotionReduced = useIsMotionReduced();

  return (
    <Stack.Navigator
      screenOptions={{
        ...SCREEN_OPTIONS,
        animation: isMotionReduced ? "none" : "fade",
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREEN_NAMES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={STACK_SCREEN_LOADERS[name]}
          // Other params open another screen; a double tap opens only one.
          getId={({ params }) => JSON.stringify(params)}
          layout={({ children }) => (
            <ScreenFrame routeName={name} hasBackButton>
              {children}
            </ScreenFrame>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
