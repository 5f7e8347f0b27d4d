import { useStore } from "zustand";

import type { Settings } from "@/stores/settings-store";

import { useRuntime } from "./use-runtime";

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().settings.setState;
}
