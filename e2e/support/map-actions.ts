import { expect, type Locator, type Page } from "@playwright/test";

import { tap } from "./app-test";

interface Position {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 12;

export async function openMap(page: Page): Promise<void> {
  await page.goto("/");
  await tap(page, "tab", "الخريطة");
  await expect(getMap(page)).toBeVisible();
}

export function getMap(page: Page): Locator {
  return page.getByTestId("map-canvas").last();
}

export function getLabel(page: Page, code: string): Locator {
  return getMap(page).getByTestId(`map-label-${code}`).first();
}

/** Waits until locator stops moving, and returns its centre. */
export async function findCenter(locator: Locator): Promise<Position> {
  await (await locator.elementHandle())!.waitForElementState("stable");
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapLabel(page: Page, code: string): Promise<void> {
  const { x, y } = await findCenter(getLabel(page, code));
  await page.touchscreen.tap(x, y);
}

/** Moves each finger from origin plus its start offset to origin plus its end offset. */
async function dragFingers(
  page: Page,
  origin: Position,
  fingers: [start: Position, end: Position][],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map(([start, end], id) => ({
        id,
        x: origin.x + start.x + (end.x - start.x) * fraction,
        y: origin.y + start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await session.detach();
}

export async function dragMap(page: Page, offset: Position): Promise<void> {
  await dragFingers(page, await findCenter(getMap(page)), [
    [{ x: 0, y: 0 }, offset],
  ]);
}

export function pinchOpen(page: Page, focalPoint: Position): Promise<void> {
  return dragFingers(page, focalPoint, [
    [
      { x: -15, y: -15 },
      { x: -60, y: -60 },
    ],
    [
      { x: 15, y: 15 },
      { x: 60, y: 60 },
    ],
  ]);
}
