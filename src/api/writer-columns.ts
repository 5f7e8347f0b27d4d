import { isColumnByWriter, type WriterIdentity } from "@/lib/writer-identity";

import type { NewsSource } from "./news-source";
import type { Page, Resource } from "./resource";
import type { ArticleSummary } from "./resources/articles";

const MAX_REQUEST_COUNT = 3;
/** About one screen of rows. */
const TARGET_COLUMN_COUNT = 5;

/**
 * Only writer's columns. A server may ignore writerId, so each page filters up
 * to three of the server's pages. It can be empty and still have a nextCursor.
 */
export function createWriterColumnsResource(
  news: NewsSource,
  writer: WriterIdentity,
): Resource<Page<ArticleSummary>> {
  const list = news.createArticleListResource({
    section: "opinion",
    writerId: writer.id,
  });

  return {
    ...list,
    key: `${list.key}&authorName=${encodeURIComponent(writer.name)}`,
    async load(context, cursor) {
      const items: ArticleSummary[] = [];
      let nextCursor = cursor;
      for (let count = 0; count < MAX_REQUEST_COUNT; count++) {
        const page = await list.load(context, nextCursor);
        items.push(
          ...page.items.filter((item) => isColumnByWriter(item, writer)),
        );
        nextCursor = page.nextCursor;
        if (!nextCursor || items.length >= TARGET_COLUMN_COUNT) break;
      }
      return { items, nextCursor };
    },
  };
}
