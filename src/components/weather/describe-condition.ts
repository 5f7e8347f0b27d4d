import { translate } from "@/i18n/translate";

const CONDITION_ICONS = {
  clear: { icon: "sun", color: "on-amber" },
  partly_cloudy: { icon: "cloud-sun", color: "on-teal" },
  cloudy: { icon: "cloud", color: "on-slate" },
  dust: { icon: "wind", color: "on-orange" },
  rain: { icon: "cloud-rain", color: "on-blue" },
  thunderstorm: { icon: "cloud-lightning", color: "on-violet" },
} as const;
const UNKNOWN_ICON = { icon: "thermometer", color: "on-slate" } as const;

type Condition = keyof typeof CONDITION_ICONS;

export type ConditionIcon =
  (typeof CONDITION_ICONS)[Condition] | typeof UNKNOWN_ICON;

interface ConditionDescription {
  iconProps: ConditionIcon;
  label: string;
}

// Built once, because the table describes over a hundred conditions.
const DESCRIPTIONS = new Map<string, ConditionDescription>(
  Object.entries(CONDITION_ICONS).map(([name, iconProps]) => [
    name,
    {
      iconProps,
      label: translate(`services.weather.conditions.${name as Condition}`),
    },
  ]),
);

/** An unknown condition is its own label, with a neutral icon. */
export function describeCondition(condition: string): ConditionDescription {
  return (
    DESCRIPTIONS.get(condition) ?? { iconProps: UNKNOWN_ICON, label: condition }
  );
}
