interface CallResult {
  /** A content API's path and query, or what a WordPress request reads. */
  url: string;
  problems: string[];
}

export interface Report {
  calls: CallResult[];
  /** Lines that describe the server, printed after the calls. */
  notes: string[];
}

/** Lists the call at url, once, and adds problems to it. */
export function addProblems(
  { calls }: Report,
  url: string,
  problems: string[],
): void {
  const call = calls.find((candidate) => candidate.url === url);
  if (call) call.problems.push(...problems);
  else calls.push({ url, problems: [...problems] });
}

export function countFailedCalls({ calls }: Report): number {
  return calls.filter(({ problems }) => problems.length > 0).length;
}

export function formatList(heading: string, lines: string[]): string[] {
  const items = lines.length > 0 ? lines : ["none"];
  return [`${heading}:`, ...items.map((line) => `  ${line}`)];
}

function formatCall({ url, problems }: CallResult): string[] {
  return [
    `${problems.length > 0 ? "FAIL" : "ok  "} GET ${decodeURI(url)}`,
    ...problems.map((problem) => `       ${problem}`),
  ];
}

export function formatReport(report: Report): string {
  return [
    ...report.calls.flatMap(formatCall),
    "",
    ...report.notes,
    "",
    `${countFailedCalls(report)} of ${report.calls.length} calls failed.`,
  ].join("\n");
}
