import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";
import { overlapsSudan } from "@/regions/sudan-extent";

import { isNotFoundError } from "../api-error";
import { decodeRecord } from "../content-api/decode-response";
import { createEndpointResource } from "../content-api/endpoint";
import {
  datetimeSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import {
  MAX_CONTROL_POINT_COUNT,
  parseControlPath,
} from "../parse-control-path";

const partySchema = z.object({
  id: idSchema,
  labelAr: textSchema,
  color: textSchema.regex(/^#([\da-f]{3}){1,2}$/i),
  isContested: dropInvalidValue(z.boolean()),
});

const controlLayerSchema = z.object({
  id: idSchema,
  updatedAt: datetimeSchema,
  sourceAr: dropInvalidValue(textSchema),
  parties: z.array(partySchema),
  zones: z.array(z.object({ partyId: idSchema, polygonPath: z.string() })),
});

export type ControlParty = z.infer<typeof partySchema>;
export type ControlLayer = z.infer<typeof controlLayerSchema>;

/** People may act on this map, so one invalid zone rejects the whole layer. */
function parseControlLayer(body: unknown): ControlLayer {
  const layer = controlLayerSchema.parse(body);
  const partyIds = new Set(layer.parties.map(({ id }) => id));
  if (partyIds.size < layer.parties.length) {
    throw new Error("parties has a duplicate id");
  }

  let remainingPointCount = MAX_CONTROL_POINT_COUNT;
  layer.zones.forEach(({ partyId, polygonPath }, index) => {
    if (!partyIds.has(partyId)) {
      throw new Error(`zones.${index}.partyId is not in parties`);
    }
    const rings = parseControlPath(polygonPath, remainingPointCount);
    for (const ring of rings) remainingPointCount -= ring.length / 2;
    if (!rings.some(overlapsSudan)) {
      const [lng, lat] = rings[0]!;
      throw new Error(
        `zones.${index}.polygonPath lies outside Sudan: it starts at longitude ${lng}, latitude ${lat}, and each point must be longitude then latitude`,
      );
    }
  });
  return layer;
}

/** null when the publisher has published no layer. */
const publishedLayerSchema = z
  .unknown()
  .transform((value) => (value === null ? null : parseControlLayer(value)));

export const controlLayerResource = createEndpointResource({
  path: "/control-layer",
  decode: (body, context) => decodeRecord(publishedLayerSchema, body, context),
  storedSchema: publishedLayerSchema,
  staleTimeMs: 5 * MINUTE_MS,
  isEmptyResult: isNotFoundError,
});
