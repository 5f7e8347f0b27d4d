import type { Page } from "@playwright/test";

import { tap } from "./app-test";

export async function openHub(page: Page): Promise<void> {
  await page.goto("/");
  await tap(page, "tab", "خدمات");
}

export async function openService(page: Page, title: string): Promise<void> {
  await openHub(page);
  await tap(page, "button", new RegExp(`^${title}،`));
}

export function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}
