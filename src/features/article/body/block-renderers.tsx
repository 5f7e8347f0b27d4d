import type { TNode } from "@native-html/render";
import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { BlockContent, BodyTextStyleContext } from "./block-content";
import { TEXT_BLOCK_STYLES } from "./body-text";

const QUOTE_STYLE = { variant: "articleBody", color: "on-blue" } as const;

/** A heading or a caption. */
export function TextBlockRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const tagName = tnode.tagName as keyof typeof TEXT_BLOCK_STYLES;
  return (
    <BodyTextStyleContext value={TEXT_BLOCK_STYLES[tagName]}>
      <BlockContent tnode={tnode} />
    </BodyTextStyleContext>
  );
}

export function QuoteRenderer({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <View className="flex-row overflow-hidden rounded-control bg-blue-container">
      <View className="w-1 bg-primary" />
      <View className="flex-1 gap-2 px-4 py-3">
        <BodyTextStyleContext value={QUOTE_STYLE}>
          <BlockContent tnode={tnode} />
        </BodyTextStyleContext>
      </View>
    </View>
  );
}

/** The leading right-to-left mark keeps the full stop left of the digits. */
function formatOrdinal(ordinal: number): string {
  return `\u200F${ordinal}.`;
}

export function ListRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const { variant } = useContext(BodyTextStyleContext);
  const start = Number(tnode.attributes.start ?? 1);
  const isOrdered = tnode.tagName === "ol";
  const bullet = tnode.parent?.tagName === "li" ? "–" : "•";
  const isContinued = "data-continued" in tnode.attributes;

  function getMarker(index: number): string {
    if (index === 0 && isContinued) return "";
    return isOrdered ? formatOrdinal(start + index) : bullet;
  }

  return (
    <View role="list" className="gap-1.5">
      {tnode.children.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text
            aria-hidden={!isOrdered}
            variant={variant}
            color="primary"
            align="center"
            className="min-w-4"
          >
            {getMarker(index)}
          </Text>
          <View className="flex-1 gap-1.5">
            <BlockContent tnode={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function FigureRenderer({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <View className="gap-2">
      <BlockContent tnode={tnode} />
    </View>
  );
}

export function RuleRenderer(): ReactElement {
  return (
    <View className="my-2 h-0.5 w-16 self-center rounded-full bg-control-border" />
  );
}
