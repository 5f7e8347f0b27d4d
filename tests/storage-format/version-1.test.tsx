import { screen } from "@testing-library/react-native";

import { DATA_SCREENS } from "../faults/data-screens";
import { LEAD_TITLE, tapLabel } from "../support/reader-actions";
import { setUpAppFromSnapshot } from "./snapshot";

async function launchFromSnapshot() {
  const app = await setUpAppFromSnapshot();
  await app.launch();
  await screen.findByText(LEAD_TITLE);
  return app;
}

async function openVerify() {
  await tapLabel("خدمات");
  await tapLabel(/^تحقق من خبر/);
}

it.each(DATA_SCREENS.filter(({ cacheKey }) => cacheKey))(
  "opens the stored $name",
  async ({ open, content }) => {
    const { logger } = await launchFromSnapshot();

    await open();

    expect(await screen.findByText(content)).toBeOnTheScreen();
    expect(await logger.readLines()).toEqual([
      expect.stringContaining("record_dropped"),
    ]);
  },
);

it("applies the stored theme and text size", async () => {
  await launchFromSnapshot();

  expect(screen.getByText(/^الجماهير/)).toHaveStyle({
    color: "#F7F5F0",
    fontSize: 20,
  });
});

it("keeps the dismissed breaking item hidden", async () => {
  await launchFromSnapshot();

  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("keeps data saver and notifications on", async () => {
  const { pushGateway } = await launchFromSnapshot();
  await pushGateway.requestPermission();

  await tapLabel("الإعدادات");

  expect(await screen.findByLabelText(/^توفير البيانات/)).toBeChecked();
  expect(screen.getByLabelText(/^إشعارات الأخبار العاجلة/)).toBeChecked();
});

it("lists the saved and downloaded articles", async () => {
  await launchFromSnapshot();

  await tapLabel("على هاتفك");

  expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  expect(await screen.findByText(/^على هاتفك 3 أخبار/)).toBeOnTheScreen();
});

it("lists the recent search", async () => {
  await launchFromSnapshot();

  await tapLabel("بحث");

  expect(await screen.findByText("البجراوية")).toBeOnTheScreen();
});

it("restores the verify draft", async () => {
  await launchFromSnapshot();

  await openVerify();

  expect(
    await screen.findByDisplayValue("مسودة تجريبية لم تكتمل"),
  ).toBeOnTheScreen();
});

it("lists the accepted and the queued verify request", async () => {
  await launchFromSnapshot();
  await openVerify();

  await tapLabel("طلباتي");

  expect(
    await screen.findByText("ادعاء تجريبي وصل إلى فريق التحرير"),
  ).toBeOnTheScreen();
  expect(screen.getByText("ادعاء تجريبي ينتظر الاتصال")).toBeOnTheScreen();
});
