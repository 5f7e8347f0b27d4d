import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

export const BROWSER_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "ar-SD",
  timezoneId: "Africa/Khartoum",
} satisfies BrowserContextOptions;
