import {
  type BreakingItem,
  listLiveItems,
  sortNewestFirst,
} from "@/api/resources/breaking";
import type { Settings } from "@/stores/settings-store";

type Dismissal = Pick<
  Settings,
  "dismissedBreakingId" | "dismissedBreakingCreatedAt" | "dismissedPostdatedIds"
>;

function isDismissed(
  { articleId, createdAt }: BreakingItem,
  {
    dismissedBreakingId,
    dismissedBreakingCreatedAt = "",
    dismissedPostdatedIds = [],
  }: Dismissal,
): boolean {
  if (dismissedPostdatedIds.includes(articleId)) return true;
  return createdAt === dismissedBreakingCreatedAt
    ? articleId === dismissedBreakingId
    : createdAt < dismissedBreakingCreatedAt;
}

/** The newest item that has neither expired nor been dismissed. */
export function selectBreakingItem(
  items: BreakingItem[],
  now: number,
  dismissal: Dismissal,
): BreakingItem | undefined {
  return listLiveItems(items, now).find(
    (item) => !isDismissed(item, dismissal),
  );
}

/**
 * The settings that hide items, and anything older, until another item arrives.
 * An item dated after now is hidden by id alone, because its date would also
 * hide everything published until then.
 */
export function createDismissal(
  items: BreakingItem[],
  now: number,
): Partial<Dismissal> {
  const isPostdated = (item: BreakingItem): boolean =>
    Date.parse(item.createdAt) > now;
  const newest = sortNewestFirst(items).find((item) => !isPostdated(item));

  return {
    dismissedPostdatedIds: items
      .filter(isPostdated)
      .map(({ articleId }) => articleId),
    ...(newest && {
      dismissedBreakingId: newest.articleId,
      dismissedBreakingCreatedAt: newest.createdAt,
    }),
  };
}
