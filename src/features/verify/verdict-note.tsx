import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenUrl } from "@/hooks/use-open-url";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";

import { parseNote } from "./verdict-text";

const COLLAPSED_LINE_COUNT = 4;
// About six lines, so that expanding always shows more.
const MAX_UNCOLLAPSED_LENGTH = 300;

export function VerdictNote({ note }: { note: string }): ReactElement {
  const openUrl = useOpenUrl();
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, links } = parseNote(note);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split("\n").length > COLLAPSED_LINE_COUNT;
  const toggleLabel = translate(
    isExpanded ? "verify.list.showLess" : "verify.list.showMore",
  );
  const linkLabel = translate("verify.list.evidence");

  return (
    <View className="rounded-control bg-inset px-3 pt-2.5">
      <Text variant="captionBold" color="muted">
        {translate("verify.list.verdictNote")}
      </Text>
      {text !== "" && (
        <Text
          numberOfLines={
            isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
          }
          className={isLong ? "" : "pb-2.5"}
        >
          {text}
        </Text>
      )}
      {isLong && (
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="justify-center"
        >
          <Text variant="bodyBold" color="primary">
            {toggleLabel}
          </Text>
        </Touchable>
      )}
      {links.map(({ url, host }) => (
        <Touchable
          key={url}
          role="link"
          label={`${linkLabel}، ${host}`}
          onPress={() => openUrl(url)}
          className="flex-row items-center gap-2.5 border-t border-border py-2"
        >
          <Icon icon="link" color="primary" size={18} />
          <View className="flex-1">
            <Text variant="bodyBold" color="primary">
              {linkLabel}
            </Text>
            <Text variant="caption" color="muted">
              {isolateLeftToRight(host)}
            </Text>
          </View>
          <Icon icon="external-link" color="primary" size={18} />
        </Touchable>
      ))}
    </View>
  );
}
