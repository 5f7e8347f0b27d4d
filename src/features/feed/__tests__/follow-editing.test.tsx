import { fireEvent, screen } from "@testing-library/react-native";

import { waitForResponses } from "../../../../tests/support/api-requests";
import { tapLabel, typeText } from "../../../../tests/support/reader-actions";
import {
  EGYPT,
  END_OF_LIST,
  KASSALA,
  listFollowedNames,
  openFollowedFeed,
  replaceArticles,
  waitForIds,
} from "./following-actions";

describe("editing", () => {
  it("removes an unfollowed region's articles", async () => {
    await openFollowedFeed([EGYPT, KASSALA], (api) =>
      replaceArticles(api, [
        ["egypt", 1, { countryCode: "EG" }],
        ["kassala", 2, { stateCode: "KA" }],
      ]),
    );
    await waitForIds(["egypt", "kassala"]);

    await tapLabel("إلغاء متابعة مصر");

    await waitForIds(["kassala"]);
  });

  it("restores a follow at its index on undo", async () => {
    await openFollowedFeed([EGYPT, KASSALA]);
    await screen.findByText(END_OF_LIST);
    await tapLabel("إلغاء متابعة مصر");

    await tapLabel("تراجع");

    expect(listFollowedNames()).toEqual(["مصر", "كسلا"]);
  });

  it("returns to «الكل» when the last follow is removed", async () => {
    await openFollowedFeed([KASSALA]);
    await screen.findByText(END_OF_LIST);

    await tapLabel("إلغاء متابعة كسلا");

    expect(screen.getByRole("tab", { name: "الكل" })).toBeSelected();
  });

  it("keeps a country that was found by search for the next launch", async () => {
    const app = await openFollowedFeed([KASSALA]);
    await screen.findByText(END_OF_LIST);
    await tapLabel("إضافة متابعة");
    await typeText("ولاية أو بلد أو كاتب", "اوغندا");

    await tapLabel("أوغندا");
    await app.launchScreen("Home");
    await tapLabel("أتابع");

    expect(listFollowedNames()).toEqual(["كسلا", "أوغندا"]);
  });

  it("completes a tap on a country that began before the writers loaded", async () => {
    const { api, link } = await openFollowedFeed([KASSALA], (api) =>
      api.setFault({ type: "hang" }, "writers"),
    );
    await screen.findByText(END_OF_LIST);
    await tapLabel("إضافة متابعة");
    await typeText("ولاية أو بلد أو كاتب", "اوغندا");
    const row = await screen.findByLabelText("أوغندا");
    api.clearFaults();
    await waitForResponses(link);

    fireEvent.press(row);

    expect(listFollowedNames()).toEqual(["كسلا", "أوغندا"]);
  });

  it("refuses an eleventh follow, and names the limit", async () => {
    const codes = ["EG", "SA", "AE", "QA", "KE", "UG", "TD", "LY", "ET", "ER"];
    await openFollowedFeed(
      codes.map((code) => ({ kind: "country", code, name: code })),
      (api) => replaceArticles(api, []),
    );
    await screen.findByText("لا أخبار بعد عمّا تتابعه");
    await tapLabel("إضافة متابعة");

    await tapLabel("كسلا");

    expect(screen.getByText(/^يمكنك متابعة 10 /)).toBeOnTheScreen();
    expect(listFollowedNames()).toEqual(codes);
  });

  it("drops only the invalid entry of the stored follows", async () => {
    await openFollowedFeed([{ kind: "planet" }, KASSALA]);

    expect(listFollowedNames()).toEqual(["كسلا"]);
  });
});
