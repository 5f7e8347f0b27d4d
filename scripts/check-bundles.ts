import { type Platform, readBundle } from "./read-bundle";

const BYTE_BUDGETS: Record<Platform, number> = {
  android: 4_970_000,
  ios: 4_960_000,
};
const DEVELOPMENT_MODULE = /^\/(dev|e2e|scripts|tests)\//;

function listBundleFaults(platform: Platform): string[] {
  const { byteCount, modulePaths } = readBundle(platform);
  const budget = BYTE_BUDGETS[platform];
  console.log(
    `${platform}: ${byteCount} of ${budget} bytes, ${modulePaths.length} modules`,
  );

  const faults = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath))
    .map((modulePath) => `holds the development module ${modulePath}`);
  // Without this, a change in the source map's path format would pass unseen.
  if (!modulePaths.includes("/src/app.tsx"))
    faults.push("does not list /src/app.tsx in its source map");
  if (byteCount > budget)
    faults.push(`has ${byteCount} bytes, over the budget of ${budget}`);
  return faults.map((fault) => `The ${platform} bundle ${fault}`);
}

const faults = [...listBundleFaults("android"), ...listBundleFaults("ios")];
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
