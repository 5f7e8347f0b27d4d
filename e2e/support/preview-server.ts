import { execFileSync } from "node:child_process";
import type { Server } from "node:http";
import path from "node:path";

import express from "express";

const DEV_DIRECTORY = path.join(__dirname, "../../dev");
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** Exports the dev entry for the browser, in production mode. */
export function exportPreview(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--platform",
      "web",
      "--source-maps",
    ],
    {
      cwd: DEV_DIRECTORY,
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}

export function servePreview(port: number): Server {
  return express()
    .use(
      express.static(EXPORT_DIRECTORY, {
        index: false,
        immutable: true,
        maxAge: "1d",
      }),
    )
    .use((_request, response) =>
      response.sendFile("index.html", { root: EXPORT_DIRECTORY }),
    )
    .listen(port, "127.0.0.1");
}
