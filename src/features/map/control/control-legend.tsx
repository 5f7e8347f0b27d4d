import { memo, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";

import { RiverSymbol } from "../canvas/river-symbol";
import { MAX_FONT_SCALE } from "./layer-notices";
import { type PartyPaint, PartySwatch } from "./party-paint";

function LegendItem({
  label,
  isMuted = false,
  children,
}: {
  label: string;
  isMuted?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <Text
        variant="tab"
        color={isMuted ? "muted" : "foreground"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** It scrolls only when a layer has more parties than four lines hold. */
export const ControlLegend = memo(function ControlLegend({
  paints,
}: {
  paints: PartyPaint[];
}): ReactElement {
  return (
    <ScrollView persistentScrollbar style={styles.legend}>
      <View style={styles.row}>
        {paints.map((paint, index) => (
          <LegendItem key={index} label={paint.label}>
            <PartySwatch paint={paint} />
          </LegendItem>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        <LegendItem isMuted label={translate("map.control.capital")}>
          <View className="h-1.5 w-1.5 rounded-full bg-foreground" />
        </LegendItem>
        <LegendItem isMuted label={translate("map.control.town")}>
          <View className="h-1.5 w-1.5 rounded-full border border-foreground" />
        </LegendItem>
        <LegendItem isMuted label={translate("map.river")}>
          <RiverSymbol />
        </LegendItem>
        <LegendItem isMuted label={translate("map.control.stateBorder")}>
          <Text variant="tab" color="control-border" allowFontScaling={false}>
            ---
          </Text>
        </LegendItem>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  legend: { flexGrow: 0, maxHeight: 116 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 11 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
});
