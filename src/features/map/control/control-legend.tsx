import { type ReactElement, type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Rect } from "react-native-svg";

import type { ControlParty } from "@/api/resources/control-layer";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { NO_DATA_COLOR } from "./control-drawing";
import { PartyPattern } from "./party-pattern";

const SWATCH_SIZE = 26;

interface LegendItemProps {
  label: string;
  fill: string;
  stroke: string;
  /** The pattern that fill refers to. */
  children?: ReactNode;
}

function LegendItem({
  label,
  fill,
  stroke,
  children,
}: LegendItemProps): ReactElement {
  return (
    <View className="w-1/2 flex-row items-center gap-2.5 px-1 py-1.5">
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Defs>{children}</Defs>
        <Rect
          x={1}
          y={1}
          rx={7}
          width={SWATCH_SIZE - 2}
          height={SWATCH_SIZE - 2}
          fill={fill}
          stroke={stroke}
        />
      </Svg>
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

export function ControlLegend({
  parties,
}: {
  parties: ControlParty[];
}): ReactElement {
  const colors = useThemeColors();
  const idPrefix = useId();

  return (
    <View className="flex-row flex-wrap border-t border-border px-2.5 py-2">
      {parties.map((party, index) => (
        <LegendItem
          key={party.id}
          label={party.labelAr}
          fill={`url(#${idPrefix}${index})`}
          stroke={party.color}
        >
          <PartyPattern
            id={idPrefix + index}
            party={party}
            partyIndex={index}
          />
        </LegendItem>
      ))}
      <LegendItem
        label={translate("map.control.noData")}
        fill={colors[NO_DATA_COLOR]}
        stroke={colors["control-border"]}
      />
    </View>
  );
}
