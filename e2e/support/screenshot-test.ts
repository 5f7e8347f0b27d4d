import { expect, type Page } from "@playwright/test";

import type { FakeApi } from "../../dev/fake-api/start-fake-api";
import { type StoredRecords, test } from "./app-test";
import { findAccessibilityFaults } from "./find-accessibility-faults";

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, textScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, textScale: 1.5 };

const VARIANTS = {
  light: { ...REGULAR_PHONE, colorScheme: "light" },
  dark: { ...REGULAR_PHONE, colorScheme: "dark" },
  "small-light": { ...SMALL_PHONE, colorScheme: "light" },
  "small-dark": { ...SMALL_PHONE, colorScheme: "dark" },
} as const;

interface Scenario {
  page: Page;
  api: FakeApi;
  /** Writes screenshots/<variant>/<name>.png and checks the screen's controls. */
  capture: (name: string) => Promise<void>;
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        (image.loading === "lazy" &&
          image.getBoundingClientRect().top > innerHeight),
    ),
  );
  // expo-image reveals a loaded image on a later frame.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

/** Runs a scenario in both themes, on a regular phone and on a small one with large text. */
export function defineScreenshots(
  title: string,
  runScenario: (scenario: Scenario) => Promise<void>,
  storedRecords: StoredRecords = {},
): void {
  for (const [variant, { viewport, colorScheme, textScale }] of Object.entries(
    VARIANTS,
  )) {
    test.describe(() => {
      test.use({
        viewport,
        colorScheme,
        contextOptions: { reducedMotion: "reduce" },
        storedRecords: {
          ...storedRecords,
          settings: { textScale, ...(storedRecords.settings as object) },
        },
      });
      test(`${title} @${variant}`, async ({ page, api }) => {
        async function capture(name: string): Promise<void> {
          await waitForImages(page);
          await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
          expect.soft(await findAccessibilityFaults(page), name).toEqual([]);
        }
        await runScenario({ page, api, capture });
      });
    });
  }
}
