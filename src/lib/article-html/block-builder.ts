import { removeInvisibleMarks } from "../bidi";
import {
  type Block,
  getRunsText,
  type InlineTagName,
  type TextBlock,
  type TextRun,
} from "./blocks";
import { createEmbed } from "./read-embed";
import { resolveWebUrl, type UrlContext } from "./resolve-url";

const WHITESPACE = /[\s\u0000-\u001F\u007F-\u009F]+/g;
const WHOLE_URL = /^https?:\/\/\S+$/;
// Ends before whitespace or an Arabic comma, and not in sentence punctuation.
const URL_IN_TEXT = /(https?:\/\/[^\s<>"«»،؛]*[^\s<>"«»،؛؟.,:;!?')\]])/;

function hasSameStyle(first: TextRun, second: TextRun): boolean {
  return (
    first.href === second.href &&
    first.tagNames.join() === second.tagNames.join()
  );
}

function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const lastRun = mergedRuns.at(-1);
    if (lastRun && hasSameStyle(lastRun, run)) lastRun.text += run.text;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

function linkBareUrls(run: TextRun, context: UrlContext): TextRun[] {
  if (run.href) return [run];
  return run.text
    .split(URL_IN_TEXT)
    .map((text, index) => ({
      ...run,
      text,
      href: index % 2 === 0 ? undefined : resolveWebUrl(text, context)?.href,
    }))
    .filter(({ text }) => text !== "");
}

/** Collects the blocks of one container, grouping loose text into paragraphs. */
export class BlockBuilder {
  /** The element that the pending text becomes. */
  textTagName: TextBlock["tagName"] = "p";

  /** The caption attribute of the open [caption] shortcode. */
  shortcodeCaption?: string;

  private readonly blocks: Block[] = [];
  private runs: TextRun[] = [];
  private link?: { href: string; hasText: boolean };
  /** Written only when more text follows, which trims every block. */
  private separator: "" | " " | "\n" = "";
  /** Whether a br element, and not only a source newline, set separator. */
  private hasBreakElement = false;

  constructor(private readonly context: UrlContext) {}

  get lastBlock(): Block | undefined {
    return this.blocks.at(-1);
  }

  /** Links the text that follows, at most to the end of its text block. */
  setLink(href: string | undefined): void {
    this.link = href ? { href, hasText: false } : undefined;
  }

  addText(text: string, tagNames: readonly InlineTagName[]): void {
    const collapsedText = text.replace(WHITESPACE, " ");
    if (collapsedText.startsWith(" ")) this.separator ||= " ";
    const run = { text: collapsedText.trim(), tagNames, href: this.link?.href };
    if (run.text === "") return;

    const lastRun = this.runs.at(-1);
    if (lastRun && this.separator) {
      this.runs.push({
        text: this.separator,
        tagNames: tagNames.filter((name) => lastRun.tagNames.includes(name)),
        href: this.link?.hasText ? run.href : undefined,
      });
    }
    this.runs.push(run);
    if (this.link) this.link.hasText = true;
    this.separator = collapsedText.endsWith(" ") ? " " : "";
    this.hasBreakElement = false;
  }

  /** A source newline next to a br element is the same line break. */
  addNewline(): void {
    this.separator = "\n";
  }

  /** Two br elements in a row end the text block. */
  addBreakElement(): void {
    if (this.hasBreakElement) this.endTextBlock();
    this.separator = "\n";
    this.hasBreakElement = true;
  }

  addBlock(block: Block | undefined): void {
    if (!block) return;
    this.endTextBlock();
    this.blocks.push(block);
  }

  endTextBlock(tagName = this.textTagName): void {
    const { runs, context } = this;
    this.runs = [];
    this.separator = "";
    const text = removeInvisibleMarks(getRunsText(runs)).trim();
    if (text === "") return;

    this.link = undefined;
    const isBareUrl = WHOLE_URL.test(text) && runs.every((run) => !run.href);
    const embed =
      tagName === "p" && isBareUrl ? createEmbed(text, context) : undefined;
    this.blocks.push(
      embed ?? {
        type: "text",
        tagName,
        runs: mergeRuns(
          mergeRuns(runs).flatMap((run) => linkBareUrls(run, context)),
        ),
      },
    );
  }

  build(): Block[] {
    this.endTextBlock();
    return this.blocks;
  }
}
