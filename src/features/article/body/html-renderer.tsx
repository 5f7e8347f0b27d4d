import {
  buildTREFromConfig,
  type CustomTagRendererRecord,
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  type TRenderEngineConfig,
  TRenderEngineProvider,
} from "@native-html/render";
import { memo, type ReactElement, type ReactNode } from "react";

import type { Block } from "@/lib/article-html/blocks";
import { writeHtml } from "@/lib/article-html/write-html";
import { sanitizeArticleHtml } from "@/lib/sanitize-article-html";

import { BlockContent } from "./block-content";
import {
  FigureRenderer,
  ListRenderer,
  QuoteRenderer,
  RuleRenderer,
  TextBlockRenderer,
} from "./block-renderers";
import { EmbedRenderer } from "./embed-renderer";
import { ImageRenderer } from "./image-renderer";
import { BoldRenderer, LinkRenderer, ScriptRenderer } from "./inline-renderers";
import { markRightToLeftLines } from "./mark-right-to-left-lines";
import { TableRenderer } from "./table-renderer";

// The renderers read the theme and the text size, so a change to either
// rebuilds neither the engine nor its trees.
const ENGINE_CONFIG: TRenderEngineConfig = {
  enableCSSInlineProcessing: false,
  enableUserAgentStyles: false,
  baseStyle: {},
  tagsStyles: {
    s: { textDecorationLine: "line-through" },
    u: { textDecorationLine: "underline" },
  },
  domVisitors: { onDocument: markRightToLeftLines },
};

const RENDERERS: CustomTagRendererRecord = {
  a: LinkRenderer,
  blockquote: QuoteRenderer,
  body: BlockContent,
  div: EmbedRenderer,
  // Arabic type has no italics.
  em: BoldRenderer,
  figcaption: TextBlockRenderer,
  figure: FigureRenderer,
  h2: TextBlockRenderer,
  h3: TextBlockRenderer,
  h4: TextBlockRenderer,
  hr: RuleRenderer,
  img: ImageRenderer,
  ol: ListRenderer,
  p: BlockContent,
  strong: BoldRenderer,
  sub: ScriptRenderer,
  sup: ScriptRenderer,
  table: TableRenderer,
  ul: ListRenderer,
};

/** Evaluates the parser's and the engine's modules, which load on first use. */
export function warmUpHtmlRenderer(): void {
  const html = sanitizeArticleHtml("<p>&amp;</p>", "https://localhost");
  buildTREFromConfig(ENGINE_CONFIG).buildTTree(html);
}

export function HtmlProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <TRenderEngineProvider {...ENGINE_CONFIG}>
      <RenderHTMLConfigProvider renderers={RENDERERS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

/** Renders blocks inside an HtmlProvider. */
export const HtmlBlocks = memo(function HtmlBlocks({
  blocks,
}: {
  blocks: Block[];
}): ReactElement {
  return (
    <RenderHTMLSource
      // Only the library's own image renderer, which is replaced, reads this.
      contentWidth={0}
      source={{ html: writeHtml(blocks) }}
    />
  );
});
