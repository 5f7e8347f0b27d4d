import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const COMMITTED_DIRECTORY = path.join(
  __dirname,
  "../../../src/regions/generated",
);

function readFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [
      name,
      readFileSync(path.join(directory, name), "utf8"),
    ]),
  );
}

it("reproduces the committed region files", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "regions-"));
  execFileSync("npm", ["run", "generate:regions", "--", outputDirectory]);
  const generatedFiles = readFiles(outputDirectory);
  rmSync(outputDirectory, { recursive: true });

  expect(generatedFiles).toEqual(readFiles(COMMITTED_DIRECTORY));
});

it("keeps the region files under 122 KB in all", () => {
  const text = Object.values(readFiles(COMMITTED_DIRECTORY)).join("");

  expect(Buffer.byteLength(text)).toBeLessThan(122_000);
});
