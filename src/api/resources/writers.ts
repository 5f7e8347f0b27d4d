import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";

import {
  httpUrlSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { createPageSchema } from "../resource";
import type { ArticleSummary } from "./articles";

export const writerSchema = z.object({
  id: idSchema,
  name: textSchema,
  columnTitle: dropInvalidValue(textSchema),
  avatarUrl: dropInvalidValue(httpUrlSchema),
});

export type Writer = z.infer<typeof writerSchema>;

export const WRITERS_OPTIONS = {
  name: "/writers",
  storedSchema: createPageSchema(writerSchema),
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
