import { z } from "zod/v3";

import { isColumnByWriter, type WriterIdentity } from "@/lib/writer-identity";

import { dropInvalidValue } from "./field-schemas";
import type { NewsSource } from "./news-source";
import type { Page, Resource } from "./resource";
import {
  ARTICLE_LIST_OPTIONS,
  type ArticleSummary,
} from "./resources/articles";

const MAX_REQUEST_COUNT = 3;
/** About one screen of rows. */
const TARGET_COLUMN_COUNT = 5;

const storedSchema = ARTICLE_LIST_OPTIONS.storedSchema.and(
  z.object({ scannedUntil: dropInvalidValue(z.string()) }),
);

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
    storedSchema,
    async load(context, cursor) {
      const items: ArticleSummary[] = [];
      let nextCursor = cursor;
      let scannedUntil: string | undefined;
      for (let count = 0; count < MAX_REQUEST_COUNT; count++) {
        const page = await list.load(context, nextCursor);
        items.push(
          ...page.items.filter((item) => isColumnByWriter(item, writer)),
        );
        nextCursor = page.nextCursor;
        scannedUntil = page.items.at(-1)?.publishedAt ?? scannedUntil;
        if (!nextCursor || items.length >= TARGET_COLUMN_COUNT) break;
      }
      return { items, nextCursor, scannedUntil };
    },
  };
}
