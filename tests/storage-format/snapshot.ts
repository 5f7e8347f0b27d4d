import { setUpApp } from "../support/render-app";
import version1 from "./version-1.json";
import version2 from "./version-2.json";

const SNAPSHOTS = { 1: version1, 2: version2 };

/** The text that AsyncStorage holds in one format version, by key. */
export function readSnapshot(version) {
  return new Map(
    Object.entries(SNAPSHOTS[version].values).map(([key, value]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );
}

/** An offline phone whose storage holds the snapshot of version. */
export async function setUpAppFromSnapshot(version) {
  const app = await setUpApp({ isOnline: false });
  app.storage.values = readSnapshot(version);
  return app;
}
