import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildRegionFiles } from "./build-region-files";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/regions/generated");

for (const [fileName, content] of Object.entries(buildRegionFiles())) {
  const json = JSON.stringify(content);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}
