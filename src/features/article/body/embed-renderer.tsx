import type { TNode } from "@native-html/render";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenUrl } from "@/hooks/use-open-url";
import { translate } from "@/i18n/translate";
import type { EmbedKind } from "@/lib/article-html/blocks";
import { isolateLeftToRight } from "@/lib/bidi";

const EMBED_TILES = {
  video: { icon: "play", accent: "blue" },
  audio: { icon: "headphones", accent: "violet" },
  gallery: { icon: "images", accent: "amber" },
  image: { icon: "images", accent: "amber" },
  document: { icon: "file-text", accent: "slate" },
  page: { icon: "link", accent: "teal" },
} as const;

/** A link card for `<div data-embed>`, which holds one anchor. */
export function EmbedRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const openUrl = useOpenUrl();
  const kind = tnode.attributes["data-embed"] as EmbedKind;
  const url = tnode.children[0]?.children[0]?.attributes.href ?? "";
  const title = translate(`articleBody.embeds.${kind}`);
  const host = new URL(url).hostname.replace(/^www\./, "");

  return (
    <Touchable
      role="link"
      label={`${title}، ${host}`}
      onPress={() => openUrl(url)}
      className="flex-row items-center gap-3 rounded-card bg-surface py-3 pe-4 ps-3"
    >
      <IconTile {...EMBED_TILES[kind]} size="medium" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {isolateLeftToRight(host)}
        </Text>
      </View>
      <Icon icon="external-link" color="muted" size={18} />
    </Touchable>
  );
}
