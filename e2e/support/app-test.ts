import { expect, type Page, test as baseTest } from "@playwright/test";

import { type FakeApi, startFakeApi } from "../../dev/fake-api/start-fake-api";

/** 14:08 in Khartoum. The app takes its clock from the fake API. */
export const START_TIME = Date.parse("2027-01-10T12:08:00Z");

/** Stored records by key, in the format that the app persists. */
export type StoredRecords = Record<string, unknown>;

interface AppFixtures {
  api: FakeApi;
  /** Records that are in storage before the first launch. */
  storedRecords: StoredRecords;
}

export async function connectPage(
  page: Page,
  api: FakeApi,
  storedRecords: StoredRecords,
): Promise<void> {
  await page.addInitScript(
    ({ baseUrl, records }) => {
      globalThis.fakeApiBaseUrl = baseUrl;
      if (localStorage.length > 0) return;
      for (const [key, data] of Object.entries(records)) {
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
      }
    },
    {
      baseUrl: api.baseUrl,
      records: {
        "push-registration": { hasSeenExplanation: true },
        ...storedRecords,
      },
    },
  );
}

/** Each test gets its own fake API, with the page connected to it. */
export const test = baseTest.extend<AppFixtures>({
  storedRecords: [{}, { option: true }],
  api: [
    async ({ page, storedRecords }, runTest) => {
      const clockOffsetMs = START_TIME - Date.now();
      const api = await startFakeApi({
        getCurrentTime: () => Date.now() + clockOffsetMs,
      });
      const pageErrors: Error[] = [];
      page.on("pageerror", (error) => pageErrors.push(error));
      await connectPage(page, api, storedRecords);
      await runTest(api);
      await api.close();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Taps the visible control with this role and accessible name. */
export async function tap(
  page: Page,
  role: Parameters<Page["getByRole"]>[0],
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Waits until text is visible on the current screen. */
export async function expectText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
}
