import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { selectOption } from "../../../../tests/support/open-service";
import { tap, typeText } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";

describe("date converter without a network", () => {
  beforeEach(async () => {
    await renderScreen("DateConverter", { isOnline: false });
  });

  it("converts a Hijri date as it is typed", async () => {
    await tap("tab", "هجري إلى ميلادي");

    await typeText("اليوم", "١");
    await selectOption("الشهر", "رمضان");
    await typeText("السنة", "١٤٤٦");

    expect(await screen.findByText("1 مارس 2025 م")).toBeOnTheScreen();
  });

  it("keeps the same day when the direction changes", async () => {
    await tap("tab", "هجري إلى ميلادي");

    expect(await screen.findByText("10 يناير 2027 م")).toBeOnTheScreen();
  });

  it("returns from an out-of-range date to today", async () => {
    await typeText("السنة", "2078");
    await screen.findByRole("alert");

    await tap("button", "تاريخ اليوم");

    expect(await screen.findByText("2 شعبان 1448 هـ")).toBeOnTheScreen();
  });

  it("copies the result with its weekday", async () => {
    await tap("button", "نسخ التاريخ");

    expect(setStringAsync).toHaveBeenCalledWith("الأحد 2 شعبان 1448 هـ");
  });
});
