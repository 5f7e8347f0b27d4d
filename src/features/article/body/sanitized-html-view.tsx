import {
  buildTREFromConfig,
  type CustomTagRendererRecord,
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  type TRenderEngineConfig,
  TRenderEngineProvider,
} from "@native-html/render";
import {
  type ReactElement,
  startTransition,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useWindowDimensions, View } from "react-native";

import { sanitizeArticleHtml } from "@/lib/sanitize-article-html";

import {
  CaptionRenderer,
  ChunkRenderer,
  FigureRenderer,
  HeadingRenderer,
  ListRenderer,
  QuoteRenderer,
  RuleRenderer,
} from "./block-renderers";
import { BlockContent } from "./body-text";
import { EmbedRenderer } from "./embed-renderer";
import { ImageRenderer } from "./image-renderer";
import { BoldRenderer, LinkRenderer, ScriptRenderer } from "./inline-renderers";
import { markRightToLeftLines } from "./mark-right-to-left-lines";
import { splitIntoChunks } from "./split-into-chunks";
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
  body: ChunkRenderer,
  div: EmbedRenderer,
  // Arabic type has no italics.
  em: BoldRenderer,
  figcaption: CaptionRenderer,
  figure: FigureRenderer,
  h2: HeadingRenderer,
  h3: HeadingRenderer,
  h4: HeadingRenderer,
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

/** Shows the first screenful at once, and the rest in interruptible renders. */
export function SanitizedHtmlView({ html }: { html: string }): ReactElement {
  const { width } = useWindowDimensions();
  const chunks = useMemo(() => splitIntoChunks(html), [html]);
  const [mountedCount, setMountedCount] = useState(1);

  useEffect(() => {
    if (mountedCount >= chunks.length) return;
    startTransition(() => setMountedCount(mountedCount + 1));
  }, [mountedCount, chunks.length]);

  return (
    <TRenderEngineProvider {...ENGINE_CONFIG}>
      <RenderHTMLConfigProvider renderers={RENDERERS}>
        <View className="gap-4">
          {chunks.slice(0, mountedCount).map((chunk, index) => (
            <RenderHTMLSource
              key={index}
              contentWidth={width}
              source={{ html: chunk }}
            />
          ))}
        </View>
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
