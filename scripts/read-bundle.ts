import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = path.join(__dirname, "../dist");

export type Platform = "android" | "ios";

interface ExportMetadata {
  fileMetadata: Record<
    Platform,
    { bundle: string; assets: { path: string }[] }
  >;
}

interface Bundle {
  /** Hermes bytecode plus assets. */
  byteCount: number;
  /** Relative to the project root, with a leading slash. */
  modulePaths: string[];
}

function readExportJson<Content>(relativePath: string): Content {
  return JSON.parse(
    readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"),
  );
}

/** Describes one platform's output of `npm run build`. */
export function readBundle(platform: Platform): Bundle {
  const { bundle, assets } =
    readExportJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);

  return {
    byteCount: [...filePaths].reduce(
      (total, filePath) =>
        total + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
      0,
    ),
    modulePaths: readExportJson<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}
