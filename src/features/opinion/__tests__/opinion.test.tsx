import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  findListedTitles,
  openArticle,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";
import {
  expectTitles,
  HALA,
  listColumnRequests,
  listTitlesBy,
  selectHala,
  setUpArchive,
} from "./opinion-actions";

const FIRST_TITLE = /^ماذا نقول لأطفال/;

async function openOpinion(options) {
  const app = await renderScreen("Opinion", options);
  await screen.findByLabelText(HALA.authorName);
  return app;
}

async function findCard(title) {
  return within(await screen.findByLabelText(title));
}

async function openWithFailedWriters() {
  const app = await setUpApp();
  app.api.setFault({ type: "status", status: 503 }, "writers");
  await app.launchScreen("Opinion");
  return app;
}

describe("a column's card", () => {
  it("shows the writer, the column name and the date", async () => {
    await openOpinion();

    const card = await findCard(FIRST_TITLE);

    expect(card.getByText("هالة النور")).toBeOnTheScreen();
    expect(card.getByText("على الضفاف · قبل 6 ساعات")).toBeOnTheScreen();
  });

  it("shows the initial of a writer who has no avatar", async () => {
    await openOpinion();

    const card = await findCard(/^تحويلات المغتربين/);

    expect(
      card.getByText("م", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("shows the author's name when the writers fail to load", async () => {
    await openWithFailedWriters();

    expect(
      (await findCard(FIRST_TITLE)).getByText("هالة النور"),
    ).toBeOnTheScreen();
  });

  it("opens Article with the writer's byline", async () => {
    await openOpinion();

    await openArticle(FIRST_TITLE);

    expect(screen.getByText(/^على الضفاف/)).toBeOnTheScreen();
  });

  it("is marked as read after it was opened", async () => {
    await openOpinion();
    await openArticle(FIRST_TITLE);

    await tapLabel("رجوع");

    expect(
      await (await findCard(FIRST_TITLE)).findByText("مقروء"),
    ).toBeOnTheScreen();
  });

  it("is marked offline when its text is not on the phone", async () => {
    const app = await openOpinion();
    const card = await findCard(FIRST_TITLE);

    await app.setIsOnline(false);

    expect(await card.findByText("يحتاج إلى اتصال")).toBeOnTheScreen();
  });

  it("has no image under data saver", async () => {
    await openOpinion({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });

    await findCard(FIRST_TITLE);

    const list = within(screen.getByTestId("paged-list"));
    expect(list.UNSAFE_queryAllByType(Image).length).toBe(0);
  });
});

describe("when the writers fail to load", () => {
  it("Opinion says so", async () => {
    await openWithFailedWriters();

    expect(
      await screen.findByText("تعذّر تحميل قائمة الكتّاب"),
    ).toBeOnTheScreen();
  });

  it("Retry brings their chips", async () => {
    const { api } = await openWithFailedWriters();
    await findListedTitles();
    await screen.findByText("تعذّر تحميل قائمة الكتّاب");
    api.clearFaults();

    await tapLabel("إعادة المحاولة");

    expect(
      await screen.findByRole("tab", { name: "هالة النور" }),
    ).toBeOnTheScreen();
  });
});

describe("a writer's chip", () => {
  it("filters a complete list without another request", async () => {
    const app = await setUpApp();

    await selectHala(app);

    await expectTitles(listTitlesBy(app.api, HALA));
    expect(listColumnRequests(app.api)).toHaveLength(1);
  });

  it("asks the server for the writer when the list has more pages", async () => {
    const app = await setUpArchive({ newerCount: 45 });

    await selectHala(app);

    await expectTitles(listTitlesBy(app.api, HALA));
    expect(listColumnRequests(app.api).map(({ query }) => query)).toEqual([
      { section: "opinion" },
      { section: "opinion", writerId: "w-1" },
    ]);
  });

  it("filters the cached page when offline", async () => {
    const app = await setUpArchive({ newerCount: 25 });
    app.api.publishArticle({ title: "عمود جديد", section: "opinion", ...HALA });
    await app.launchScreen("Opinion");
    await screen.findByLabelText(HALA.authorName);
    await findListedTitles();
    await app.setIsOnline(false);

    await tapLabel(HALA.authorName);

    await waitFor(async () =>
      expect(await findListedTitles()).toEqual(["عمود جديد"]),
    );
  });

  it("shows the failure of the writer's list", async () => {
    const app = await setUpArchive({ newerCount: 25 });
    await app.launchScreen("Opinion");
    await findListedTitles();
    app.api.setFault({ type: "status", status: 503 }, "articles");

    await tapLabel(HALA.authorName);

    expect(await screen.findByText("تعذّر التحميل")).toBeOnTheScreen();
  });

  it("leads to the writer's page", async () => {
    await selectHala(await setUpApp());

    await tapLabel("صفحة هالة النور");

    expect(await screen.findByText("عمود «على الضفاف»")).toBeOnTheScreen();
  });
});

describe("with 60 writers", () => {
  async function openWithManyWriters() {
    const app = await setUpApp();
    app.api.content.writers = Array.from({ length: 60 }, (_, index) => ({
      id: `guest-${index}`,
      name: `كاتب ${index + 1}`,
    }));
    await app.launchScreen("Opinion");
    await screen.findByLabelText("كاتب 1");
  }

  it("only the first eight have a chip", async () => {
    await openWithManyWriters();

    expect(screen.getAllByLabelText(/^كاتب \d+$/)).toHaveLength(8);
  });

  it("one that is chosen from the sheet gets the selected chip", async () => {
    await openWithManyWriters();
    await tapLabel("كتّاب آخرون");

    await tapLabel("كاتب 60");

    expect(screen.getByLabelText("كاتب 60")).toBeSelected();
  });
});

it("gives the subtitle's space to the columns with large text", async () => {
  await openOpinion({ storedRecords: { settings: { textScale: 1.3 } } });

  expect(screen.queryByText(/^أعمدة ومقالات/)).not.toBeOnTheScreen();
});
