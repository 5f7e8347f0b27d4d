import { startOfDay } from "date-fns/startOfDay";
import { useStore } from "zustand";

import { useRuntime } from "@/hooks/use-runtime";

/** The start of the current day on the phone. It renders the caller at midnight. */
export function useToday(): number {
  return useStore(useRuntime().clock.displayTime, (now) =>
    startOfDay(now).getTime(),
  );
}
