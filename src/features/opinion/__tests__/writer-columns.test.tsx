import { screen } from "@testing-library/react-native";

import {
  findListedTitles,
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";
import {
  expectTitles,
  HALA,
  listColumnRequests,
  listTitlesBy,
  publishColumns,
  selectHala,
  setUpArchive,
} from "./opinion-actions";

const SHOW_OLDER = "عرض مقالات أقدم";

describe("a writer's chip on a spec-only server", () => {
  it("matches a byline in another spelling", async () => {
    const app = await setUpArchive({ newerCount: 0, isSpecOnly: true });
    app.api.content.writers = [{ id: "w-9", name: "أحمد إبراهيم" }];
    app.api.publishArticle({
      title: "عمود جديد",
      section: "opinion",
      authorName: "احمد ابراهيم",
    });
    await app.launchScreen("Opinion");

    await tapLabel("أحمد إبراهيم");

    await expectTitles(["عمود جديد"]);
  });

  it("finds the writer on the third page", async () => {
    const app = await setUpArchive({ newerCount: 45, isSpecOnly: true });

    await selectHala(app);

    await expectTitles(listTitlesBy(app.api, HALA));
  });

  it("stops after three pages, even at the end of the list", async () => {
    const app = await setUpArchive({ newerCount: 100, isSpecOnly: true });
    publishColumns(app.api, HALA, 1);
    await selectHala(app);
    await screen.findByLabelText(SHOW_OLDER);

    await scrollToListEnd();

    expect(screen.getByLabelText(SHOW_OLDER)).toBeOnTheScreen();
    // Opinion's own first page, and three for the writer.
    expect(listColumnRequests(app.api)).toHaveLength(4);
  });

  it("does not claim that a writer with older columns has none", async () => {
    await selectHala(await setUpArchive({ newerCount: 65, isSpecOnly: true }));

    expect(await screen.findByText("لا توجد مقالات حديثة")).toBeOnTheScreen();
  });

  it("finds older columns on request", async () => {
    const app = await setUpArchive({ newerCount: 65, isSpecOnly: true });
    await selectHala(app);

    await tapLabel(SHOW_OLDER);

    await expectTitles(listTitlesBy(app.api, HALA));
  });

  it("offers Retry when the older pages fail", async () => {
    const app = await setUpArchive({ newerCount: 65, isSpecOnly: true });
    await selectHala(app);
    await screen.findByLabelText(SHOW_OLDER);
    app.api.setFault({ type: "status", status: 503 }, "articles");

    await tapLabel(SHOW_OLDER);

    expect(await screen.findByText("تعذّر تحميل المزيد")).toBeOnTheScreen();
  });

  it("says so when the list ends without a column by the writer", async () => {
    const app = await setUpArchive({ newerCount: 45, isSpecOnly: true });
    app.api.content.writers = [{ id: "w-9", name: "سلمى" }];
    await app.launchScreen("Opinion");

    await tapLabel("سلمى");

    expect(await screen.findByText(/منشورة بقلم سلمى/)).toBeOnTheScreen();
  });
});

describe("a writer's page", () => {
  const HALA_PARAMS = { id: HALA.writerId, name: HALA.authorName };

  it("lists the writer's columns", async () => {
    const { api } = await renderScreen("Writer", { params: HALA_PARAMS });

    await expectTitles(listTitlesBy(api, HALA));
  });

  it("lists the columns of a guest, who has only a name", async () => {
    const app = await setUpArchive({ newerCount: 0, isSpecOnly: true });
    const column = { title: "عمود ضيف", section: "opinion" };
    app.api.publishArticle({ ...column, authorName: "سلمى" });

    await app.launchScreen("Writer", { name: "سلمى" });

    await expectTitles(["عمود ضيف"]);
  });

  it("counts a complete list", async () => {
    await renderScreen("Writer", { params: HALA_PARAMS });

    expect(
      await screen.findByText("3 مقالات · آخر مقال قبل 6 ساعات"),
    ).toBeOnTheScreen();
  });

  it("states no count while there are more pages", async () => {
    const app = await setUpApp();
    publishColumns(app.api, HALA, 25);

    await app.launchScreen("Writer", HALA_PARAMS);

    expect(await screen.findByText("آخر مقال الآن")).toBeOnTheScreen();
  });

  it("follows the writer", async () => {
    await renderScreen("Writer", { params: HALA_PARAMS });

    await tapLabel("تابِع");

    expect(screen.getByLabelText("تتابعه")).toBeOnTheScreen();
  });

  it("lists the cached columns offline after a restart", async () => {
    const app = await renderScreen("Writer", { params: HALA_PARAMS });
    await findListedTitles();
    await app.setIsOnline(false);

    await app.launchScreen("Writer", HALA_PARAMS);

    await expectTitles(listTitlesBy(app.api, HALA));
  });
});
