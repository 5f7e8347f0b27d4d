import type { NewsSource } from "./news-source";

/** The servers that the publisher configured. The entry point chooses them. */
export interface Sources {
  news: NewsSource;
  /** Undefined when the publisher has no content API. */
  contentApiUrl: string | undefined;
}

type OptionalFeature =
  | "video"
  | "rates"
  | "weather"
  | "matches"
  | "bban"
  | "verify"
  | "push"
  | "controlMap";

/** A feature that is false has no tab, tile, button, switch, sheet or request. */
export type AvailableFeatures = Record<OptionalFeature, boolean>;

export function getAvailableFeatures(sources: Sources): AvailableFeatures {
  const hasContentApi = sources.contentApiUrl !== undefined;
  return {
    video: hasContentApi,
    rates: hasContentApi,
    weather: hasContentApi,
    matches: hasContentApi,
    bban: hasContentApi,
    verify: hasContentApi,
    push: hasContentApi,
    controlMap: hasContentApi,
  };
}
