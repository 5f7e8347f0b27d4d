import { translate } from "@/i18n/translate";

import type { WeatherIconName } from "./weather-icons";

const CONDITIONS = [
  "clear",
  "partly_cloudy",
  "cloudy",
  "dust",
  "rain",
  "thunderstorm",
] as const;

interface ConditionDescription {
  iconName: WeatherIconName;
  label: string;
}

// Built once, because the table describes over a hundred conditions.
const DESCRIPTIONS = new Map<string, ConditionDescription>(
  CONDITIONS.map((name) => [
    name,
    { iconName: name, label: translate(`services.weather.conditions.${name}`) },
  ]),
);

/** An unknown condition is its own label, with a neutral icon. */
export function describeCondition(condition: string): ConditionDescription {
  return (
    DESCRIPTIONS.get(condition) ?? { iconName: "unknown", label: condition }
  );
}
