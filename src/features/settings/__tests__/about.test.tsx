import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { PUBLISHER } from "../../../../publisher.config";
import { tapLabel } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";

jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { expoConfig: { version: "2.3.4" } },
}));

const openSettings = () => renderScreen("Settings");

describe("About", () => {
  it("shows the version", async () => {
    await openSettings();

    await tapLabel("عن المقرن");

    expect(screen.getByText("الإصدار 2.3.4")).toBeOnTheScreen();
  });

  it("has no contact or privacy policy row until the publisher sets them", async () => {
    await renderScreen("About");

    expect(screen.queryByText(/اتصل بنا|سياسة الخصوصية/)).not.toBeOnTheScreen();
  });

  describe.each([
    [
      "contactEmail",
      "news@paper.example",
      /^اتصل بنا/,
      "mailto:news@paper.example",
    ],
    [
      "privacyPolicyUrl",
      "https://paper.example/privacy",
      "سياسة الخصوصية",
      "https://paper.example/privacy",
    ],
  ])("with %s", (field, value, label, expectedUrl) => {
    beforeEach(() => void (PUBLISHER[field] = value));
    afterEach(() => void delete PUBLISHER[field]);

    it("opens it", async () => {
      await renderScreen("About");

      await tapLabel(label);

      expect(openURL).toHaveBeenCalledWith(expectedUrl);
    });
  });

  it("shares the diagnostic log", async () => {
    const app = await openSettings();
    app.logger.logError("record_dropped");
    await tapLabel("عن المقرن");

    await tapLabel(/^مشاركة سجل الأعطال/);

    await waitFor(() =>
      expect(app.shareSheet.shareText).toHaveBeenCalledWith(
        expect.stringMatching(
          /^news\.mogran\.app 2\.3\.4 android .*\n.* record_dropped/,
        ),
      ),
    );
  });

  it("says so when the log is empty", async () => {
    await openSettings();
    await tapLabel("عن المقرن");

    await tapLabel(/^مشاركة سجل الأعطال/);

    expect(await screen.findByText("لا توجد أعطال مسجّلة")).toBeOnTheScreen();
  });
});
