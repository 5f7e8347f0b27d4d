import type { TNode } from "@native-html/render";
import { cx } from "class-variance-authority";
import { type ReactElement, useMemo, useState } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useTextScale } from "@/theme/theme-provider";
import { getTypeStyle } from "@/theme/typography";

import {
  BlockContent,
  BodyTextStyleContext,
  getNodeText,
} from "./block-content";
import { layOutTable } from "./lay-out-table";

const CELL_STYLE = { variant: "excerpt", color: "foreground" } as const;
const HEADER_STYLE = { ...CELL_STYLE, isBold: true };
/** The width of a digit in ems. Arabic letters are narrower on average. */
const CHARACTER_WIDTH_EM = 0.58;
/** The sum of both sides of the class px-3. */
const CELL_PADDING = 24;

/** Growing in proportion keeps the columns of a narrow table aligned. */
function getSlotStyle(width: number): ViewStyle {
  return { width, flexGrow: width };
}

function TableCell({
  tnode,
  width,
}: {
  tnode: TNode;
  width: number;
}): ReactElement {
  const isHeader = tnode.tagName === "th";
  return (
    <View
      role={isHeader ? "columnheader" : "cell"}
      className={cx(
        "gap-1 border-t border-border px-3 py-2",
        isHeader && "bg-surface-muted",
      )}
      style={getSlotStyle(width)}
    >
      <BodyTextStyleContext value={isHeader ? HEADER_STYLE : CELL_STYLE}>
        <BlockContent tnode={tnode} />
      </BodyTextStyleContext>
    </View>
  );
}

export function TableRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize } = getTypeStyle(CELL_STYLE.variant, useTextScale());
  const characterWidth = CHARACTER_WIDTH_EM * fontSize * fontScale;
  const [viewportWidth, setViewportWidth] = useState(Infinity);

  const rows = useMemo(
    () =>
      layOutTable(
        tnode.children.map((row) =>
          row.children.map((cell) => ({
            tnode: cell,
            characterCount: getNodeText(cell).length,
            colspan: Number(cell.attributes.colspan ?? 1),
            rowspan: Number(cell.attributes.rowspan ?? 1),
          })),
        ),
        (count) => Math.ceil(count * characterWidth) + CELL_PADDING,
      ),
    [tnode, characterWidth],
  );
  const tableWidth = rows[0]?.reduce((sum, { width }) => sum + width, 0) ?? 0;

  return (
    <View className="gap-1.5">
      <Card
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
      >
        <ScrollView horizontal contentContainerClassName="grow">
          {/* The negative margin hides the top border of the first row. */}
          <View role="table" className="-mt-px grow">
            {rows.map((slots, rowIndex) => (
              <View
                key={rowIndex}
                role="row"
                className={cx(
                  "flex-row",
                  slots.every(({ cell }) => cell?.tnode.tagName !== "td") &&
                    "bg-surface-muted",
                )}
              >
                {slots.map(({ cell, width }, index) =>
                  cell ? (
                    <TableCell key={index} tnode={cell.tnode} width={width} />
                  ) : (
                    <View key={index} style={getSlotStyle(width)} />
                  ),
                )}
              </View>
            ))}
          </View>
        </ScrollView>
      </Card>
      {tableWidth > viewportWidth && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon="move-horizontal" color="muted" size={16} />
          <Text variant="caption" color="muted" className="flex-1">
            {translate("articleBody.tableScrollHint")}
          </Text>
        </View>
      )}
    </View>
  );
}
