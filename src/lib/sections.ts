export const NEWS_SECTIONS = [
  "politics",
  "economy",
  "sports",
  "incidents",
  "health",
  "culture",
  "society",
  "technology",
] as const;

export const SECTIONS = [...NEWS_SECTIONS, "opinion"] as const;

export type Section = (typeof SECTIONS)[number];
