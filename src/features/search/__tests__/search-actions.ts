import { act, fireEvent, screen } from "@testing-library/react-native";

import { tap, typeText } from "../../../../tests/support/reader-actions";
import { renderApp } from "../../../../tests/support/render-app";

export const FIELD_LABEL = "ابحث في الأخبار";

export async function openSearch(options) {
  const app = await renderApp(options);
  await tap("button", "بحث");
  return app;
}

export function typeQuery(text) {
  return typeText(FIELD_LABEL, text);
}

export async function submitQuery(text) {
  await typeQuery(text);
  await act(async () =>
    fireEvent(screen.getByLabelText(FIELD_LABEL), "submitEditing"),
  );
}
