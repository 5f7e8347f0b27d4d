import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Interface state that spans screens. It is not persisted. */
export interface InterfaceState {
  /** Work that must not delay the first headline waits for this. */
  hasShownHeadlines: boolean;
  toast: Toast | null;
}

export function createInterfaceStore(): StoreApi<InterfaceState> {
  return createStore<InterfaceState>(() => ({
    hasShownHeadlines: false,
    toast: null,
  }));
}

export function recordHeadlinesShown(store: StoreApi<InterfaceState>): void {
  store.setState({ hasShownHeadlines: true });
}

/** Replaces the current toast. null dismisses it. */
export function setToast(
  store: StoreApi<InterfaceState>,
  toast: Toast | null,
): void {
  store.setState({ toast });
}
