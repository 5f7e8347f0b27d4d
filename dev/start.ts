import { spawn } from "node:child_process";

import { startFakeApi } from "./fake-api/start-fake-api";
import { FAKE_API_PORT } from "./fake-api-port";

const EXPO_PORT = 8081;

/** Runs the fake API and Expo until either is interrupted. */
async function startDevelopment(): Promise<void> {
  const sourceUrls = {
    EXPO_PUBLIC_WORDPRESS_URL: process.env.EXPO_PUBLIC_WORDPRESS_URL,
    EXPO_PUBLIC_CONTENT_API_URL: process.env.EXPO_PUBLIC_CONTENT_API_URL,
  };
  for (const [name, url] of Object.entries(sourceUrls)) {
    if (url && !/^https?:\/\/[^\s?#]+$/.test(url)) {
      console.error(
        `${name} must be an HTTP or HTTPS URL without a query, received "${url}"`,
      );
      process.exit(2);
    }
  }

  // All interfaces, so that a phone on the same network can connect.
  await startFakeApi({ port: FAKE_API_PORT, host: "0.0.0.0" });
  console.log(`Browser preview:  http://localhost:${EXPO_PORT}`);
  console.log(`Fake API admin:   http://localhost:${FAKE_API_PORT}/admin`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "start",
      "--go",
      "--port",
      String(EXPO_PORT),
    ],
    {
      cwd: __dirname,
      stdio: "inherit",
      // Expo Go on an iPhone needs a signed-in CLI, and so EXPO_OFFLINE=0.
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
    },
  );
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => expo.kill(signal));
  }
}

void startDevelopment();
