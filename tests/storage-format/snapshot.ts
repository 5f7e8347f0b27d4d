import { setUpApp } from "../support/render-app";
import snapshot from "./version-1.json";

/** The text that AsyncStorage holds, by key. */
export const SNAPSHOT_VALUES = new Map(
  Object.entries(snapshot.values).map(([key, value]) => [
    key,
    typeof value === "string" ? value : JSON.stringify(value),
  ]),
);

/** An offline phone whose storage holds the snapshot. */
export async function setUpAppFromSnapshot() {
  const app = await setUpApp({ isOnline: false });
  app.storage.values = new Map(SNAPSHOT_VALUES);
  return app;
}
