import { expect, type Page } from "@playwright/test";

/** Scrolls the article, which mounts its later parts, until text is aligned. */
export async function scrollToText(
  page: Page,
  text: string | RegExp,
  alignment: ScrollLogicalPosition = "start",
): Promise<void> {
  const scrollView = page.getByTestId("article-scroll").last();
  const element = scrollView.getByText(text).first();
  await expect(async () => {
    await scrollView.evaluate((view) => void (view.scrollTop += 600));
    await expect(element).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await element.evaluate((target, block) => {
    // The margin clears the top bar.
    target.style.scrollMarginTop = "64px";
    target.scrollIntoView({ block });
    // The scroll view reports its final offset after a 100 ms pause.
    return new Promise((resolve) => setTimeout(resolve, 150));
  }, alignment);
}
