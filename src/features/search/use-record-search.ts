import { useRuntime } from "@/hooks/use-runtime";
import { addRecentSearch } from "@/stores/recent-searches-store";

export function useRecordSearch(): (query: string) => void {
  const { clock, recentSearches } = useRuntime();
  return (query) =>
    addRecentSearch(recentSearches, query, clock.getCurrentTime());
}
