import { screen } from "@testing-library/react-native";
import { LinearGradient } from "expo-linear-gradient";

import { LEAD_TITLE, tap } from "../../../tests/support/reader-actions";
import { renderApp } from "../../../tests/support/render-app";

// Home's featured card uses this native view.
jest.mock("expo-linear-gradient", () => ({ LinearGradient: jest.fn() }));

/** Home fails once, and renders from then on. */
async function renderFailingHome() {
  // React prints each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  LinearGradient.mockImplementation(({ locations }) => {
    // The gradient with locations is the tab bar's, which is outside the screen.
    if (locations) return null;
    throw new TypeError("نص كتبه القارئ");
  });
  const app = await renderApp();
  await screen.findByText("تعذّر عرض هذه الصفحة");
  LinearGradient.mockReturnValue(null);
  return app;
}

it("logs a render error without its message", async () => {
  const { logger } = await renderFailingHome();

  const [line] = await logger.readLines();

  expect(line).toContain(
    'render_failed {"boundary":"Home","error":"TypeError"',
  );
  expect(line).not.toContain("نص كتبه القارئ");
});

it("keeps the other tabs working after a render error", async () => {
  await renderFailingHome();

  await tap("tab", "رأي");

  expect(await screen.findByText(/^ماذا نقول لأطفال/)).toBeOnTheScreen();
});

it("renders the screen again on Retry", async () => {
  await renderFailingHome();

  await tap("button", "إعادة المحاولة");

  expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
});
