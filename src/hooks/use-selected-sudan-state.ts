import { findState, SUDAN_STATES, type SudanState } from "@/regions/regions";

import { useSetting } from "./use-settings";

/** The Sudanese state that the reader picked. The first state is Khartoum. */
export function useSelectedSudanState(): SudanState {
  return findState(useSetting("stateCode")) ?? SUDAN_STATES[0]!;
}
