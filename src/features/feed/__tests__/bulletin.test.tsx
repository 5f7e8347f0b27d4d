import { screen, waitFor } from "@testing-library/react-native";

import { tapLabel } from "../../../../tests/support/reader-actions";
import {
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";
import {
  END_OF_LIST,
  HOUR_MS,
  KASSALA,
  openFollowedFeed,
  replaceArticles,
} from "./following-actions";

describe("the bulletin", () => {
  async function shareBulletin(app) {
    await tapLabel("مشاركة نشرة اليوم");
    await waitFor(() => expect(app.shareSheet.shareText).toHaveBeenCalled());
    return app.shareSheet.shareText.mock.calls[0][0];
  }

  it("is made offline, with the followed headlines first", async () => {
    const app = await openFollowedFeed([KASSALA]);
    await screen.findByText(END_OF_LIST);
    await app.setIsOnline(false);

    expect(await shareBulletin(app)).toMatch(/\n1\. مستشفى كسلا/);
  });

  it.each([
    ["has the breaking item while it is live", 0, true],
    ["leaves out a breaking item that has expired", 24, false],
  ])("%s", async (_, elapsedHours, isExpected) => {
    const app = await setUpApp({
      storedRecords: { follows: { follows: [KASSALA] } },
    });
    await app.launch();
    await screen.findByText("عاجل");
    await tapLabel("أتابع");
    await screen.findByText(END_OF_LIST);
    await app.setIsOnline(false);
    await resumeAt(START_TIME + elapsedHours * HOUR_MS);

    expect((await shareBulletin(app)).includes("عاجل (")).toBe(isExpected);
  });

  it("does not repeat the breaking item among the headlines", async () => {
    const app = await setUpApp({
      storedRecords: { follows: { follows: [KASSALA] } },
    });
    replaceArticles(app.api, [
      ["other", 2, { stateCode: "KA" }],
      ["urgent", 1, { title: "فيضان القاش", stateCode: "KA" }],
    ]);
    app.api.publishBreakingItem({ articleId: "urgent", title: "فيضان القاش" });
    await app.launch();
    await screen.findByText("عاجل");
    await tapLabel("أتابع");
    await screen.findByText(END_OF_LIST);

    expect((await shareBulletin(app)).match(/فيضان القاش/g)).toHaveLength(1);
  });

  it("ends with the dollar rate that the phone holds", async () => {
    const app = await openFollowedFeed([KASSALA]);
    await screen.findByText(END_OF_LIST);
    await tapLabel("خدمات");
    await screen.findByText(/2,000/);
    await tapLabel("الرئيسية");

    expect(await shareBulletin(app)).toMatch(
      /الدولار \(الأحد 10 يناير.*بيع 2,000 جنيه$/,
    );
  });

  it("takes a sentence from the stored article when its list has no excerpt", async () => {
    const app = await openFollowedFeed([KASSALA], (api) =>
      api.publishArticle({
        title: "بلا ملخص",
        excerpt: undefined,
        stateCode: "KA",
        bodyHtml: "الجملة الأولى. الجملة الثانية.",
      }),
    );
    await screen.findByText(END_OF_LIST);
    await tapLabel(/^بلا ملخص/);
    await screen.findByText(/قراءة في/);
    await tapLabel("رجوع");

    expect(await shareBulletin(app)).toContain("1. بلا ملخص\nالجملة الأولى.\n");
  });

  it("explains that the phone holds no news", async () => {
    await openFollowedFeed([KASSALA], (api) => replaceArticles(api, []));
    await screen.findByText("لا أخبار بعد عمّا تتابعه");

    await tapLabel("مشاركة نشرة اليوم");

    expect(
      await screen.findByText(/^لا توجد أخبار على هاتفك/),
    ).toBeOnTheScreen();
  });
});
