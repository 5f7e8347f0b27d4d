import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";

import {
  httpUrlSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { createPageSchema } from "../resource";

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
