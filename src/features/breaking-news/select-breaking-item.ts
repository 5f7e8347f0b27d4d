import type { BreakingItem } from "@/api/resources/breaking";
import type { Settings } from "@/stores/settings-store";

type Dismissal = Pick<
  Settings,
  "dismissedBreakingId" | "dismissedBreakingCreatedAt"
>;

/** The newest unexpired item, unless the reader dismissed it or a newer one. */
export function selectBreakingItem(
  items: BreakingItem[],
  now: number,
  { dismissedBreakingId, dismissedBreakingCreatedAt = "" }: Dismissal,
): BreakingItem | undefined {
  const [newest] = items
    .filter((item) => Date.parse(item.expiresAt) > now)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  if (!newest) return undefined;

  const isDismissed =
    newest.createdAt === dismissedBreakingCreatedAt
      ? newest.articleId === dismissedBreakingId
      : newest.createdAt < dismissedBreakingCreatedAt;
  return isDismissed ? undefined : newest;
}
