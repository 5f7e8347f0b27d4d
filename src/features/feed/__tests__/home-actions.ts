import { screen } from "@testing-library/react-native";

import { LEAD_TITLE } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";

export const MINUTE_MS = 60_000;

export async function renderHome(options) {
  const app = await renderScreen("Home", options);
  await screen.findByText(LEAD_TITLE);
  return app;
}
