import { act, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { scrollTo, tapLabel } from "../../../../tests/support/reader-actions";
import { advanceTime, setAppState } from "../../../../tests/support/render-app";
import { ARTICLE, layOutPage, renderArticle } from "./article-actions";

describe("listening", () => {
  async function startListening() {
    const { speechEngine } = await renderArticle(
      { stateCode: "KA" },
      { voice: "ar-local" },
    );
    await tapLabel("استمع");
    return speechEngine;
  }

  function finishUtterance(speechEngine) {
    return act(async () => speechEngine.currentUtterance.onDone());
  }

  it("is not offered without an Arabic voice", async () => {
    await renderArticle();

    expect(screen.queryByLabelText("استمع")).not.toBeOnTheScreen();
  });

  it("starts with the headline, in the Arabic voice", async () => {
    const speechEngine = await startListening();

    expect(speechEngine.currentUtterance).toMatchObject({
      text: "عنوان الخبر.\nالفقرة الأولى",
      voice: "ar-local",
      rate: 1,
    });
  });

  it("continues with the next paragraph", async () => {
    const speechEngine = await startListening();

    await finishUtterance(speechEngine);

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
    expect(screen.getByText("تستمع إلى الفقرة 2 من 3")).toBeOnTheScreen();
  });

  it("highlights only the spoken paragraph", async () => {
    const highlight = { backgroundColor: "#DFE9F9" };

    await finishUtterance(await startListening());

    expect(screen.getByText("الفقرة الثانية")).toHaveStyle(highlight);
    expect(screen.getByText("الفقرة الأولى")).not.toHaveStyle(highlight);
  });

  it("scrolls to the spoken paragraph", async () => {
    const speechEngine = await startListening();
    await layOutPage(400, 200);

    await finishUtterance(speechEngine);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 + 200 - 128 }),
    );
  });

  it("follows again when the reader picks a paragraph after scrolling away", async () => {
    await startListening();
    await layOutPage(400, 200);
    await scrollTo("article-scroll", 900);

    await tapLabel("التالية");

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 + 200 - 128 }),
    );
  });

  it("is silent while paused", async () => {
    const speechEngine = await startListening();

    await tapLabel("إيقاف مؤقت");

    expect(speechEngine.currentUtterance).toBeUndefined();
  });

  it("resumes at the paused paragraph", async () => {
    const speechEngine = await startListening();
    await tapLabel("التالية");
    await tapLabel("إيقاف مؤقت");

    await tapLabel("متابعة الاستماع");

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
  });

  it("returns to the previous paragraph", async () => {
    const speechEngine = await startListening();
    await tapLabel("التالية");
    await tapLabel("التالية");

    await tapLabel("السابقة");

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
  });

  it("cycles through the four speeds", async () => {
    const speechEngine = await startListening();
    const rates = [];

    for (let step = 0; step < 4; step++) {
      await tapLabel("السرعة");
      rates.push(speechEngine.currentUtterance.rate);
    }

    expect(rates).toEqual([1.25, 1.5, 0.75, 1]);
  });

  it("closes the player after the last paragraph", async () => {
    const speechEngine = await startListening();

    for (let step = 0; step < 3; step++) await finishUtterance(speechEngine);

    expect(screen.getByLabelText("مشاركة")).toBeOnTheScreen();
  });

  it("speaks a correction that arrives meanwhile", async () => {
    const app = await renderArticle({}, { voice: "ar-local" });
    await tapLabel("استمع");
    await tapLabel("التالية");
    await app.setIsOnline(false);
    app.api.content.articles.find(({ id }) => id === ARTICLE.id).bodyHtml =
      "<p>الفقرة الأولى</p><p>الفقرة المصححة</p>";
    await advanceTime(10_000);

    await app.setIsOnline(true);

    await screen.findByText("الفقرة المصححة");
    expect(app.speechEngine.currentUtterance.text).toBe("الفقرة المصححة");
  });

  it("stops when the reader opens another screen", async () => {
    const speechEngine = await startListening();

    await tapLabel("كسلا");

    await waitFor(() => expect(speechEngine.currentUtterance).toBeUndefined());
  });

  it("pauses when the reader leaves the app", async () => {
    const speechEngine = await startListening();

    await setAppState("background");

    expect(speechEngine.currentUtterance).toBeUndefined();
    expect(screen.getByText("توقفت عند الفقرة 1 من 3")).toBeOnTheScreen();
  });

  it("says what to check when the engine fails", async () => {
    const speechEngine = await startListening();

    await act(async () => speechEngine.currentUtterance.onError());

    expect(await screen.findByText(/^تعذّرت القراءة/)).toBeOnTheScreen();
  });
});
