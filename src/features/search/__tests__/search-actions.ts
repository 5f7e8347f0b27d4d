import { act, fireEvent, screen } from "@testing-library/react-native";

import { typeText } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";

export const FIELD_LABEL = "ابحث في الأخبار";
export const SESAME_TITLE = /^السمسم ينعش/;

export function openSearch(options) {
  return renderScreen("Search", options);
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
