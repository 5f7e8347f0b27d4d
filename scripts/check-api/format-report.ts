import type { CallResult, Report } from "./api-checker";

export function countFailedCalls({ calls }: Report): number {
  return calls.filter(({ problems }) => problems.length > 0).length;
}

function formatCall({ url, problems }: CallResult): string[] {
  return [
    `${problems.length > 0 ? "FAIL" : "ok  "} GET ${decodeURI(url)}`,
    ...problems.map((problem) => `       ${problem}`),
  ];
}

function formatFeatures({ features }: Report, isFound: boolean): string[] {
  const names = Object.keys(features).filter(
    (name) => features[name] === isFound,
  );
  return (names.length > 0 ? names : ["none"]).map((name) => `  ${name}`);
}

export function formatReport(report: Report): string {
  return [
    ...report.calls.flatMap(formatCall),
    "",
    "Optional features found:",
    ...formatFeatures(report, true),
    "Optional features not found:",
    ...formatFeatures(report, false),
    "",
    "Not checked, because they write: POST /verify and /push-tokens.",
    `${countFailedCalls(report)} of ${report.calls.length} calls failed.`,
  ].join("\n");
}
