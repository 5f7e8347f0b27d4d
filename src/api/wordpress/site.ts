import { MINUTE_MS } from "@/lib/durations";

import type { LoadContext } from "../resource";
import {
  type Category,
  type CategoryIndex,
  type CategoryMapping,
  createCategoriesResource,
  mapCategories,
} from "./categories";

/** One WordPress site, as the publisher configured it. */
export interface Site {
  /** The home address, without a trailing slash. */
  url: string;
  /** Waits for the network only if the phone has none, or lacks one of requiredIds. */
  loadCategories(
    context: LoadContext,
    requiredIds?: number[],
  ): Promise<CategoryIndex>;
  /** Never waits for the network. undefined until the categories first arrive. */
  readCategories(context: LoadContext): Promise<CategoryIndex | undefined>;
}

export function createSite(homeUrl: string, mapping: CategoryMapping): Site {
  const url = homeUrl.trim().replace(/\/+$/, "");
  const resource = createCategoriesResource(url);
  const indexes = new WeakMap<Category[], CategoryIndex>();

  function getIndex(categories: Category[]): CategoryIndex {
    const index = indexes.get(categories) ?? mapCategories(categories, mapping);
    indexes.set(categories, index);
    return index;
  }

  return {
    url,
    async loadCategories(context, requiredIds = []) {
      const index = getIndex(await context.loadLookup(resource));
      if (requiredIds.every((id) => index.has(id))) return index;
      // A plugin may hide a category, so a recent list is not requested again.
      return context
        .loadLookup(resource, MINUTE_MS)
        .then(getIndex, () => index);
    },
    async readCategories(context) {
      const categories = await context.readLookup(resource);
      return categories && getIndex(categories);
    },
  };
}
