import {
  type ChildNode,
  type Element,
  isDocument,
  isTag,
  isText,
  type Text,
} from "domhandler";

import { BlockBuilder } from "./block-builder";
import {
  type Block,
  INLINE_TAG_NAMES,
  type InlineTagName,
  type TextBlock,
} from "./blocks";
import { parseHtml } from "./parse-html";
import { hasClass, isNonContent, readInlineTagName } from "./read-attributes";
import { createEmbed, readSanitizedEmbed } from "./read-embed";
import { readList } from "./read-list";
import { isMediaElement, readMedia, readNoscript } from "./read-media";
import { readTable } from "./read-table";
import { resolveLinkUrl, type UrlContext } from "./resolve-url";
import { type Shortcode, splitShortcodes } from "./shortcodes";

/** Deeper quotes, lists and tables are flattened: a phone has no room for them. */
const MAX_CONTAINER_DEPTH = 4;
const BLANK_LINE = /\n[ \t\r]*\n/;

const CONTAINER_TAG_NAMES = ["blockquote", "ol", "table", "ul"];
const BLOCK_TAG_NAMES = new Set(
  `address article aside blockquote center dd details div dl dt figure footer
  header li main ol p pre section summary table td th tr ul`.split(/\s+/),
);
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
  isPreformatted: boolean;
}

function visitShortcode({ name, url }: Shortcode, scope: Scope): void {
  const { builder, context } = scope;
  if (name === "gallery" || name === "video" || name === "audio") {
    builder.addBlock(createEmbed(url ?? context.baseUrl, context, name));
  } else if (name === "/caption") {
    builder.endTextBlock("figcaption");
  } else if (name === "caption" || name === "embed" || name === "/embed") {
    builder.endTextBlock();
  }
}

function visitText({ data, parent }: Text, scope: Scope): void {
  const { builder, inlineTagNames, isPreformatted } = scope;
  // Outside every element, a blank line separates paragraphs, as in WordPress.
  const hasLineBreaks =
    isPreformatted || (!!parent && isDocument(parent) && BLANK_LINE.test(data));

  for (const part of splitShortcodes(data)) {
    if (typeof part !== "string") {
      visitShortcode(part, scope);
      continue;
    }
    (hasLineBreaks ? part.split("\n") : [part]).forEach((line, index) => {
      if (index > 0) builder.addLineBreak();
      builder.addText(line, inlineTagNames);
    });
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
    return readTable(element, (nodes) => readContainerContent(nodes, scope));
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

  if (sanitizedEmbed) {
    builder.addBlock(sanitizedEmbed);
  } else if (name === "br") {
    builder.addLineBreak();
  } else if (name === "hr") {
    builder.addBlock({ type: "rule" });
  } else if (hasClass(element, "emoji") && attribs.alt) {
    builder.addText(attribs.alt, scope.inlineTagNames);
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
  const addedTagName = readInlineTagName(element);
  visitNodes(element.children, {
    ...scope,
    inlineTagNames: INLINE_TAG_NAMES.filter(
      (name) => name === addedTagName || scope.inlineTagNames.includes(name),
    ),
    isPreformatted: scope.isPreformatted || element.name === "pre",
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
    isPreformatted: false,
  });
  return builder.build();
}
