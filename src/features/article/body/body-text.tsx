import { type TNode, TNodeChildrenRenderer } from "@native-html/render";
import { createContext, type ReactElement, useContext } from "react";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/theme/colors";
import { FONT_FAMILIES, type TextVariant } from "@/theme/typography";

interface BodyTextStyle {
  variant: TextVariant;
  color: ColorToken;
  isBold?: boolean;
  role?: "heading";
}

/** The style of the text in the enclosing heading, quote, cell or caption. */
export const BodyTextStyleContext = createContext<BodyTextStyle>({
  variant: "articleBody",
  color: "foreground",
});

const LATIN_LETTER = /[A-Za-z]/;
const ARABIC_CHARACTER = /[\u0600-\u06FF\uFB50-\uFEFC]/;

export function getNodeText(tnode: TNode): string {
  return tnode.type === "text"
    ? tnode.data
    : tnode.children.map(getNodeText).join("");
}

export function useBoldFontFamily(): string {
  const { variant } = useContext(BodyTextStyleContext);
  return variant === "caption"
    ? FONT_FAMILIES.sansBold
    : FONT_FAMILIES.serifBold;
}

function BodyText({ tnode }: { tnode: TNode }): ReactElement {
  const { isBold, ...textProps } = useContext(BodyTextStyleContext);
  const boldFontFamily = useBoldFontFamily();
  const text = getNodeText(tnode);
  const isLatin = !ARABIC_CHARACTER.test(text) && LATIN_LETTER.test(text);

  return (
    <Text
      {...textProps}
      style={{
        ...(isBold && { fontFamily: boldFontFamily }),
        ...(isLatin && { writingDirection: "ltr" }),
      }}
    >
      <TNodeChildrenRenderer
        tnode={tnode}
        // Unstyled text needs no component of its own.
        renderChild={({ childTnode, childElement }) =>
          childTnode.type === "text" && !childTnode.tagName
            ? childTnode.data
            : childElement
        }
      />
    </Text>
  );
}

/** Renders the children of a block, with its text in the app's Text component. */
export function BlockContent({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <TNodeChildrenRenderer
      tnode={tnode}
      renderChild={({ key, childTnode, childElement }) =>
        childTnode.type === "phrasing" ? (
          <BodyText key={key} tnode={childTnode} />
        ) : (
          childElement
        )
      }
    />
  );
}
