import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { selectOption } from "../../../../tests/support/open-service";
import { tap, typeText } from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";

async function enterAccount(bankName, accountNumber) {
  const app = await renderScreen("Bban");
  await selectOption("البنك", bankName);
  await typeText("رقم الحساب", accountNumber);
  return app;
}

it("shows the BBAN grouped and left to right", async () => {
  await enterAccount("بنك الخرطوم", "١٢٣-٤٥٦٧");

  expect(
    await screen.findByText("\u20660401 2345 6700 01\u2069"),
  ).toBeOnTheScreen();
});

it("copies the bare digits and confirms", async () => {
  await enterAccount("بنك الخرطوم", "1234567");

  await tap("button", "نسخ رقم BBAN");

  expect(setStringAsync).toHaveBeenCalledWith("04012345670001");
  expect(await screen.findByText("تم النسخ")).toBeOnTheScreen();
});

it("includes the entered branch in the IBAN", async () => {
  await enterAccount("بنك السواقي التجريبي", "501234001");
  await typeText("رقم الفرع", "10");

  await tap("button", "نسخ رقم IBAN");

  expect(setStringAsync).toHaveBeenCalledWith("SD2129010501234001");
});

it("has no branch field when the format fixes the branch", async () => {
  await enterAccount("بنك الخرطوم", "1234567");

  expect(screen.queryByLabelText("رقم الفرع")).not.toBeOnTheScreen();
});

it("names the expected length when the format cannot reach it", async () => {
  const { api, launchScreen } = await setUpApp();
  api.content.bankFormats[0].bbanLength = 16;
  await launchScreen("Bban");
  await selectOption("البنك", "بنك الخرطوم");

  await typeText("رقم الحساب", "1234567");

  expect(await screen.findByText(/^الطول المطلوب 16 رقمًا/)).toBeOnTheScreen();
});

it("neither stores nor sends the account number", async () => {
  const { api, storage } = await enterAccount("بنك الخرطوم", "7654321");

  await tap("button", "نسخ رقم BBAN");

  expect(storage.dump() + JSON.stringify(api.requests)).not.toContain(
    "7654321",
  );
});

it("reports an account of zeros", async () => {
  await enterAccount("بنك الخرطوم", "0000000");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /رقم الحساب لا يكون أصفارًا فقط\.$/,
  );
});

it("does not report the leading zeros of an account that is being typed", async () => {
  await enterAccount("بنك الخرطوم", "");
  fireEvent(screen.getByLabelText("رقم الحساب"), "focus");

  await typeText("رقم الحساب", "00");

  expect(screen.queryByText(/أصفارًا/)).not.toBeOnTheScreen();
});

it("uses a format that was corrected since the last opening", async () => {
  const app = await enterAccount("بنك الخرطوم", "1234567");
  app.api.content.bankFormats[0].accountSuffix = "0002";

  await app.launchScreen("Bban");
  await selectOption("البنك", "بنك الخرطوم");
  await typeText("رقم الحساب", "1234567");

  expect(
    await screen.findByText("\u20660401 2345 6700 02\u2069"),
  ).toBeOnTheScreen();
});

it("works offline after a visit to the hub alone, under data saver", async () => {
  const app = await renderScreen("Services", {
    storedRecords: { settings: { isDataSaverEnabled: true } },
  });
  await waitFor(() => expect(app.storage.dump()).toContain("بنك الخرطوم"));
  await app.setIsOnline(false);

  await app.launchScreen("Bban");

  expect(await screen.findByText("اختر البنك")).toBeOnTheScreen();
});
