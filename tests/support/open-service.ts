import { screen } from "@testing-library/react-native";

import { tap } from "./reader-actions";

/** Opens the services tab and taps the tile with this title. */
export async function openService(title) {
  await tap("tab", "خدمات");
  await tap("button", new RegExp(`^${title}،`));
  await screen.findByRole("heading", { name: title });
}

/** Opens the picker with this label and selects an option. */
export async function selectOption(label, optionName) {
  await tap("button", new RegExp(`^${label}:`));
  await tap("radio", new RegExp(`^${optionName}$`));
}
