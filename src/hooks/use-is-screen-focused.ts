import { createContext, useContext } from "react";

export const ScreenFocusContext = createContext(true);

/** Unlike useIsFocused, this also works above the navigator, where it is true. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}
