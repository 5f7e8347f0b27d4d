import {
  type ChildNode,
  type Element,
  isTag,
  isText,
  type Text,
} from "domhandler";
import { DomUtils } from "htmlparser2";

import { BlockBuilder } from "./block-builder";
import {
  type Block,
  INLINE_TAG_NAMES,
  type InlineTagName,
  type TextBlock,
} from "./blocks";
import { parseHtml } from "./parse-html";
import { hasClass, isNonContent, readInlineTagName } from "./read-attributes";
import {
  createEmbed,
  readSanitizedEmbed,
  readScriptedEmbed,
} from "./read-embed";
import { readInlineImageText } from "./read-image";
import { readList } from "./read-list";
import { isMediaElement, readMedia, readNoscript } from "./read-media";
import { readTable } from "./read-table";
import { resolveLinkUrl, type UrlContext } from "./resolve-url";
import { type Shortcode, splitShortcodes } from "./shortcodes";

/** Deeper quotes, lists and tables are flattened: a phone has no room for them. */
const MAX_CONTAINER_DEPTH = 4;

const CONTAINER_TAG_NAMES = ["blockquote", "ol", "table", "ul"];
const BLOCK_TAG_NAMES = new Set(
  `address article aside blockquote center dd details div dl dt figure footer
  header li main ol p pre section summary table td th tr ul`.split(/\s+/),
);
/** Editors wrap the source inside these elements, so a newline there is a space. */
const WRAPPED_TAG_NAME = /^(p|h[1-6]|li|dd|dt|td|th|caption|figcaption)$/;
const TEXT_TAG_ALIASES = new Map<string, TextBlock["tagName"]>([
  ["h1", "h2"],
  ["h2", "h2"],
  ["h3", "h3"],
  ["h4", "h4"],
  ["h5", "h4"],
  ["h6", "h4"],
  ["caption", "figcaption"],
  ["figcaption", "figcaption"],
]);

interface Scope {
  builder: BlockBuilder;
  context: UrlContext;
  inlineTagNames: readonly InlineTagName[];
  containerDepth: number;
  keepsNewlines: boolean;
}

function visitShortcode({ name, url, caption }: Shortcode, scope: Scope): void {
  const { builder, context } = scope;
  if (name === "gallery" || name === "video" || name === "audio") {
    builder.addBlock(createEmbed(url ?? context.baseUrl, context, name));
  } else if (name === "caption" || name === "wp_caption") {
    builder.endTextBlock();
    builder.shortcodeCaption = caption;
  } else if (name === "/caption" || name === "/wp_caption") {
    builder.addText(` ${builder.shortcodeCaption ?? ""}`, []);
    builder.shortcodeCaption = undefined;
    builder.endTextBlock("figcaption");
  } else if (url) {
    builder.addBlock(createEmbed(url, context));
  } else if (name === "embed" || name === "/embed") {
    builder.endTextBlock();
  }
}

/** As in WordPress, a newline breaks the line and a blank line ends the paragraph. */
function visitLines(text: string, { builder, inlineTagNames }: Scope): void {
  const lines = text.split("\n");
  lines.forEach((line, index) => {
    const isBlank = index > 0 && index < lines.length - 1 && line.trim() === "";
    if (isBlank) builder.endTextBlock();
    else if (index > 0) builder.addNewline();
    builder.addText(line, inlineTagNames);
  });
}

function visitText({ data }: Text, scope: Scope): void {
  for (const part of splitShortcodes(data)) {
    if (typeof part !== "string") visitShortcode(part, scope);
    else if (scope.keepsNewlines) visitLines(part, scope);
    else scope.builder.addText(part, scope.inlineTagNames);
  }
}

function readContainerContent(nodes: ChildNode[], scope: Scope): Block[] {
  const builder = new BlockBuilder(scope.context);
  visitNodes(nodes, {
    ...scope,
    builder,
    containerDepth: scope.containerDepth + 1,
  });
  return builder.build();
}

function readContainer(element: Element, scope: Scope): Block[] {
  if (element.name === "table") {
    const cellScope = { ...scope, keepsNewlines: false };
    return readTable(element, (nodes) =>
      readContainerContent(nodes, cellScope),
    );
  }
  if (element.name === "blockquote") {
    const blocks = readContainerContent(element.children, scope);
    return blocks.length > 0 ? [{ type: "quote", blocks }] : [];
  }
  return readList(element, (nodes) => readContainerContent(nodes, scope));
}

function visitElement(element: Element, scope: Scope): void {
  const { builder, context } = scope;
  const { name, attribs } = element;
  const sanitizedEmbed = readSanitizedEmbed(element, context);
  const inlineImageText = readInlineImageText(element);

  if (sanitizedEmbed) {
    builder.addBlock(sanitizedEmbed);
  } else if (name === "br") {
    builder.addBreakElement();
  } else if (name === "hr") {
    builder.addBlock({ type: "rule" });
  } else if (inlineImageText !== undefined) {
    builder.addText(inlineImageText, scope.inlineTagNames);
  } else if (isMediaElement(element)) {
    builder.addBlock(readMedia(element, context));
  } else if (name === "noscript") {
    for (const block of readNoscript(element, context, builder.lastBlock)) {
      builder.addBlock(block);
    }
  } else if (name === "a") {
    builder.setLink(resolveLinkUrl(attribs.href, context));
    visitChildren(element, scope);
    builder.setLink(undefined);
  } else if (
    CONTAINER_TAG_NAMES.includes(name) &&
    scope.containerDepth < MAX_CONTAINER_DEPTH
  ) {
    builder.endTextBlock();
    for (const block of readContainer(element, scope)) builder.addBlock(block);
  } else if (BLOCK_TAG_NAMES.has(name) || TEXT_TAG_ALIASES.has(name)) {
    visitBlockElement(element, scope);
  } else {
    visitChildren(element, scope);
  }

  if (BLOCK_TAG_NAMES.has(name)) {
    const embed = readScriptedEmbed(element, context);
    // A wrapper repeats the URL of the media inside it.
    if (embed && !DomUtils.existsOne(isMediaElement, element.children)) {
      builder.addBlock(embed);
    }
  }
}

function visitBlockElement(element: Element, scope: Scope): void {
  const { builder } = scope;
  const outerTagName = builder.textTagName;
  builder.endTextBlock();
  builder.textTagName = hasClass(element, "wp-caption-text")
    ? "figcaption"
    : (TEXT_TAG_ALIASES.get(element.name) ?? outerTagName);
  visitChildren(element, scope);
  builder.endTextBlock();
  builder.textTagName = outerTagName;
}

function visitChildren(element: Element, scope: Scope): void {
  const { inlineTagNames, keepsNewlines } = scope;
  const addedTagName = readInlineTagName(element);
  visitNodes(element.children, {
    ...scope,
    inlineTagNames: addedTagName
      ? INLINE_TAG_NAMES.filter(
          (name) => name === addedTagName || inlineTagNames.includes(name),
        )
      : inlineTagNames,
    keepsNewlines:
      element.name === "pre" ||
      (keepsNewlines && !WRAPPED_TAG_NAME.test(element.name)),
  });
}

function visitNodes(nodes: ChildNode[], scope: Scope): void {
  for (const node of nodes) {
    if (isText(node)) visitText(node, scope);
    else if (isTag(node) && !isNonContent(node)) visitElement(node, scope);
  }
}

/** Reads the allowed content of html, or throws HtmlLimitError. */
export function readBlocks(html: string, context: UrlContext): Block[] {
  const builder = new BlockBuilder(context);
  visitNodes(parseHtml(html).children, {
    builder,
    context,
    inlineTagNames: [],
    containerDepth: 0,
    keepsNewlines: true,
  });
  return builder.build();
}
