import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";
import { forceRightToLeft } from "@/lib/bidi";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";
import type { TextVariant } from "@/theme/typography";

import { splitAtMatches } from "./match-words";

interface HighlightedTextProps {
  text: string;
  query: string;
  variant: TextVariant;
  color: ColorToken;
  numberOfLines?: number;
}

export function HighlightedText({
  text,
  query,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const backgroundColor = useThemeColors()["amber-container"];
  return (
    <Text {...textProps}>
      {splitAtMatches(forceRightToLeft(text), query).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            variant={textProps.variant}
            color="on-amber"
            style={{ backgroundColor }}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
