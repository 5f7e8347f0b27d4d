import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sun from "lucide-react-native/icons/sun";
import Thermometer from "lucide-react-native/icons/thermometer";
import Wind from "lucide-react-native/icons/wind";

import { translate } from "@/i18n/translate";
import type { Accent } from "@/theme/accents";

import type { WeatherIconName } from "./weather-icons";

interface ConditionStyle {
  icon: LucideIcon;
  accent: Accent;
}

const CONDITION_STYLES = {
  clear: { icon: Sun, accent: "amber" },
  partly_cloudy: { icon: CloudSun, accent: "teal" },
  cloudy: { icon: Cloud, accent: "slate" },
  dust: { icon: Wind, accent: "orange" },
  rain: { icon: CloudRain, accent: "blue" },
  thunderstorm: { icon: CloudLightning, accent: "violet" },
} satisfies Record<string, ConditionStyle>;

function isKnownCondition(
  condition: string,
): condition is keyof typeof CONDITION_STYLES {
  return Object.keys(CONDITION_STYLES).includes(condition);
}

/** An unknown condition is its own label, with a neutral icon. */
export function describeCondition(
  condition: string,
): ConditionStyle & { label: string; iconName: WeatherIconName } {
  if (!isKnownCondition(condition)) {
    return {
      icon: Thermometer,
      accent: "slate",
      label: condition,
      iconName: "unknown",
    };
  }
  return {
    ...CONDITION_STYLES[condition],
    iconName: condition,
    label: translate(`services.weather.conditions.${condition}`),
  };
}
