import type { Section } from "@/lib/sections";

/** An accent is a token pair: `<accent>-container` under `on-<accent>`. */
export const ACCENTS = [
  "violet",
  "amber",
  "teal",
  "green",
  "blue",
  "orange",
  "red",
  "slate",
] as const;

export type Accent = (typeof ACCENTS)[number];

export const ACCENT_BACKGROUND_CLASSES: Record<Accent, string> = {
  violet: "bg-violet-container",
  amber: "bg-amber-container",
  teal: "bg-teal-container",
  green: "bg-green-container",
  blue: "bg-blue-container",
  orange: "bg-orange-container",
  red: "bg-red-container",
  slate: "bg-slate-container",
};

export const SECTION_ACCENTS: Record<Section, Accent> = {
  politics: "blue",
  economy: "green",
  sports: "orange",
  incidents: "red",
  health: "teal",
  culture: "violet",
  society: "amber",
  technology: "slate",
  opinion: "violet",
};
