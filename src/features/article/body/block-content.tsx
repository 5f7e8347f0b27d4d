import { type TNode, TNodeChildrenRenderer } from "@native-html/render";
import { createContext, type ReactElement, useContext } from "react";

import { BodyText, TEXT_BLOCK_STYLES } from "./body-text";

/** The style of the text in the enclosing heading, quote, cell or caption. */
export const BodyTextStyleContext = createContext(TEXT_BLOCK_STYLES.p);

export function getNodeText(tnode: TNode): string {
  return tnode.type === "text"
    ? tnode.data
    : tnode.children.map(getNodeText).join("");
}

function PhrasingContent({ tnode }: { tnode: TNode }): ReactElement {
  const textStyle = useContext(BodyTextStyleContext);
  // Unstyled text needs no component of its own.
  const isUnstyled = (child: TNode): boolean =>
    child.type === "text" && !child.tagName;
  const text = getNodeText(tnode);

  return (
    <BodyText text={text} textStyle={textStyle}>
      {tnode.children.every(isUnstyled) ? (
        text
      ) : (
        <TNodeChildrenRenderer
          tnode={tnode}
          renderChild={({ childTnode, childElement }) =>
            isUnstyled(childTnode) ? getNodeText(childTnode) : childElement
          }
        />
      )}
    </BodyText>
  );
}

/** Renders the children of a block, with its text in the app's Text component. */
export function BlockContent({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <TNodeChildrenRenderer
      tnode={tnode}
      renderChild={({ key, childTnode, childElement }) =>
        childTnode.type === "phrasing" ? (
          <PhrasingContent key={key} tnode={childTnode} />
        ) : (
          childElement
        )
      }
    />
  );
}
