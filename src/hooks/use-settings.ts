import { useCallback } from "react";
import { useStore } from "zustand";

import { type Settings, updateSettings } from "@/stores/settings-store";

import { useRuntime } from "./use-runtime";

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  return useCallback(
    (changes) => updateSettings(settings, changes),
    [settings],
  );
}
