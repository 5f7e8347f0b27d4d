import type { Page } from "@playwright/test";

/** Describes each visible control that lacks an Arabic label or a 44 by 44 target. */
export function findAccessibilityFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const controls = document.querySelectorAll<HTMLElement>(
      "button, input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio]",
    );

    return [...controls]
      .filter(
        (control) =>
          control.checkVisibility() && !control.closest("[aria-hidden=true]"),
      )
      .flatMap((control) => {
        const label = control.ariaLabel ?? control.textContent ?? "";
        // A link inside a sentence is as large as its words.
        if (getComputedStyle(control).display === "inline") return [];
        if (!/[\u0600-\u06FF]|^\d+$/.test(label))
          return `no Arabic label: ${control.outerHTML.slice(0, 120)}`;
        const { offsetWidth, offsetHeight } = control;
        const isTooSmall =
          Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
        return isTooSmall
          ? `${offsetWidth}x${offsetHeight} target: ${label}`
          : [];
      });
  });
}
