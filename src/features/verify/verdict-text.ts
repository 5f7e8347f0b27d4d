import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";
import type { AcceptedRequest } from "@/stores/verify/verify-request";

// The last character is not punctuation, which belongs to the sentence.
const LINK = /https?:\/\/[^\s<>"«»،]*[^\s<>"«»،.,:;!?؟؛)\]'\u200E\u200F]/gi;
// The host follows the last "@", whatever precedes it.
const HOST = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]*)/i;
// A shorter code, such as a row number, also occurs in ordinary text.
const MIN_REDACTED_LENGTH = 6;

interface Note {
  /** Each link is shortened to its host, and a final one is omitted. */
  text: string;
  links: { url: string; host: string }[];
}

function readHost(url: string): string {
  return HOST.exec(url)![1]!;
}

export function parseNote(note: string): Note {
  const text = note.replace(LINK, (url, index: number) =>
    index + url.length === note.length ? "" : isolateLeftToRight(readHost(url)),
  );
  return {
    text: text.trim(),
    links: [...new Set(note.match(LINK))].map((url) => ({
      url,
      host: readHost(url),
    })),
  };
}

/** The code gives access to the request, and an editor may quote or link it. */
function redactReference(note: string, serverRef: string): string {
  if (serverRef.length < MIN_REDACTED_LENGTH) return note;
  return note.replace(/\S+/g, (word) =>
    word.toLowerCase().includes(serverRef.toLowerCase()) ? "…" : word,
  );
}

/** The verdict as lines of plain text, with nothing that identifies the reader. */
export function buildVerdictMessage(request: AcceptedRequest): string[] {
  const { status, submission, verdictNote, serverRef } = request;
  return [
    translate("verify.share.verdict", {
      verdict: translate(`verify.statuses.${status}.label`),
    }),
    "",
    `${translate("verify.share.claim")}: «${submission.claimText}»`,
    ...(verdictNote
      ? [
          "",
          `${translate("verify.list.verdictNote")}: ${redactReference(verdictNote, serverRef)}`,
        ]
      : []),
    "",
    translate("verify.share.signature", {
      name: translate("common.appName"),
      date: formatDate(request.changedAt ?? request.checkedAt),
    }),
  ];
}
