import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";

import {
  httpUrlSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";
import type { ArticleSummary } from "./articles";

const writerSchema = z.object({
  id: idSchema,
  name: textSchema,
  columnTitle: textSchema,
  avatarUrl: dropInvalidValue(httpUrlSchema),
});

export type Writer = z.infer<typeof writerSchema>;

export const writersResource: Resource<Page<Writer>> = {
  path: "/writers",
  parse: (body, onInvalidRecord) =>
    parsePage(writerSchema, body, onInvalidRecord),
  staleTimeMs: 6 * HOUR_MS,
};

export function isColumnByWriter(
  column: ArticleSummary,
  writer: Writer,
): boolean {
  return column.writerId
    ? column.writerId === writer.id
    : column.authorName === writer.name;
}
