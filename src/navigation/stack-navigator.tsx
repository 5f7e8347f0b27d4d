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
import { extendStackRouter } from "./stack-router";
import { TabNavigator } from "./tab-navigator";

const Stack = createStackNavigator<StackRoutes>();
const SCREEN_NAMES = Object.keys(
  STACK_SCREEN_LOADERS,
) as (keyof typeof STACK_SCREEN_LOADERS)[];

function createScreenOptions(durationMs: number): StackNavigationOptions {
  const transition = {
    animation: "timing",
    config: { duration: durationMs, easing: Easing.out(Easing.ease) },
  } as const;
  return {
    headerShown: false,
    // Each screen paints its own background. A card with one is drawn twice, and
    // evaluates a colour library at launch.
    cardStyle: { flex: 1, backgroundColor: undefined },
    animation: "fade",
    // The fade preset would otherwise go back on a downward swipe.
    gestureDirection: "horizontal",
    transitionSpec: { open: transition, close: transition },
    cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
  };
}

const SCREEN_OPTIONS = createScreenOptions(200);
// animation: "none" would turn off the iOS back swipe, and hide the covered
// screen with display: none, which resets the position of its list.
const REDUCED_MOTION_SCREEN_OPTIONS = createScreenOptions(0);

export function StackNavigator(): ReactElement {
  const isMotionReduced = useIsMotionReduced();

  return (
    <Stack.Navigator
      UNSTABLE_router={extendStackRouter}
      screenOptions={
        isMotionReduced ? REDUCED_MOTION_SCREEN_OPTIONS : SCREEN_OPTIONS
      }
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREEN_NAMES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={STACK_SCREEN_LOADERS[name]}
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
