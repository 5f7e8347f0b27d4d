import { defineConfig } from "@playwright/test";

import { BROWSER_OPTIONS, PHONE_OPTIONS } from "./e2e/support/browser-options";

// PREVIEW_URL points at a running `npm run dev`, which saves the export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const EXPORT_PORT = 8090;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 15_000,
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    launchOptions: BROWSER_OPTIONS,
  },
  projects: [
    { name: "e2e", testMatch: "e2e/*.spec.ts" },
    { name: "screenshots", testMatch: "e2e/screenshots/*.spec.ts" },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `tsx e2e/support/serve-preview.ts ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
