import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildRegionFiles } from "./build-region-files";

const outputDirectory =
  process.argv[2] ?? path.join(__dirname, "../../src/regions/generated");

async function writeRegionFiles(): Promise<void> {
  for (const [fileName, content] of Object.entries(await buildRegionFiles())) {
    const json = JSON.stringify(content);
    writeFileSync(path.join(outputDirectory, fileName), json);
    console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
  }
}

void writeRegionFiles();
