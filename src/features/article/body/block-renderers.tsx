import type { TNode } from "@native-html/render";
import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { BlockContent, BodyTextStyleContext } from "./body-text";

const HEADING_STYLES = {
  h2: { variant: "featuredTitle", color: "foreground", role: "heading" },
  h3: {
    variant: "articleBody",
    color: "foreground",
    role: "heading",
    isBold: true,
  },
  h4: { variant: "articleBody", color: "muted", role: "heading", isBold: true },
} as const;
const QUOTE_STYLE = { variant: "articleBody", color: "on-blue" } as const;
const CAPTION_STYLE = { variant: "caption", color: "muted" } as const;

export function ChunkRenderer({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <View className="gap-4">
      <BlockContent tnode={tnode} />
    </View>
  );
}

export function HeadingRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const style = HEADING_STYLES[tnode.tagName as keyof typeof HEADING_STYLES];
  return (
    // The margins place a heading nearer to the text below it than above it.
    <View className="-mb-2 mt-2">
      <BodyTextStyleContext value={style}>
        <BlockContent tnode={tnode} />
      </BodyTextStyleContext>
    </View>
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
            {isOrdered ? formatOrdinal(start + index) : bullet}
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

export function CaptionRenderer({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <BodyTextStyleContext value={CAPTION_STYLE}>
      <BlockContent tnode={tnode} />
    </BodyTextStyleContext>
  );
}

export function RuleRenderer(): ReactElement {
  return (
    <View className="my-2 h-0.5 w-16 self-center rounded-full bg-control-border" />
  );
}
