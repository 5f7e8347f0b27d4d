import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { DomUtils, parseDocument } from "htmlparser2";

const REPOSITORY_ROOT = path.join(__dirname, "..");
const CONFIG_INPUTS = [
  "app.config.ts",
  "assets/brand",
  "config-plugins",
  "package.json",
  "publisher.config.ts",
  "src/theme/colors.ts",
];
const ANDROID_MAIN = "android/app/src/main";
const FICTIONAL_PUBLISHER = {
  name: "صوت النيل",
  applicationId: "example.nilevoice.app",
  linkScheme: "nilevoice",
};

let projectDirectory;

function runExpo(args, workingDirectory, environment = {}) {
  return spawnSync(
    process.execPath,
    [path.join(REPOSITORY_ROOT, "node_modules/expo/bin/cli"), ...args],
    {
      cwd: workingDirectory,
      encoding: "utf8",
      env: {
        PATH: process.env.PATH,
        CI: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        ...environment,
      },
    },
  );
}

function readProjectFile(filePath) {
  return fs.readFileSync(path.join(projectDirectory, filePath), "utf8");
}

function findXmlElements(filePath, tagName) {
  const document = parseDocument(readProjectFile(filePath), { xmlMode: true });
  return DomUtils.getElementsByTagName(tagName, document);
}

function getManifestAttributes(tagName) {
  return findXmlElements(`${ANDROID_MAIN}/AndroidManifest.xml`, tagName).map(
    ({ attribs }) => attribs,
  );
}

function getManifestMetaData(name) {
  return getManifestAttributes("meta-data").find(
    (attributes) => attributes["android:name"] === name,
  )?.["android:value"];
}

function getAndroidString(name) {
  return DomUtils.textContent(
    findXmlElements(`${ANDROID_MAIN}/res/values/strings.xml`, "string").filter(
      ({ attribs }) => attribs.name === name,
    ),
  );
}

function getAndroidStyleItem(styleName, itemName) {
  return DomUtils.textContent(
    findXmlElements(`${ANDROID_MAIN}/res/values/styles.xml`, "item").filter(
      ({ attribs, parent }) =>
        attribs.name === itemName && parent.attribs.name === styleName,
    ),
  );
}

/** Maps each key of a property list, at any depth, to its value as text. */
function readPlist(fileName = "Info.plist") {
  return Object.fromEntries(
    findXmlElements(`ios/Mogran/${fileName}`, "key").map((key) => {
      const value = DomUtils.nextElementSibling(key);
      const isBoolean = value.name === "true" || value.name === "false";
      return [
        DomUtils.textContent(key),
        isBoolean ? value.name === "true" : DomUtils.textContent(value).trim(),
      ];
    }),
  );
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "mogran-prebuild-"));
  for (const input of CONFIG_INPUTS) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, input),
      path.join(projectDirectory, input),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  fs.appendFileSync(
    path.join(projectDirectory, "publisher.config.ts"),
    `Object.assign(PUBLISHER, ${JSON.stringify(FICTIONAL_PUBLISHER)});`,
  );
  fs.writeFileSync(path.join(projectDirectory, "push.json"), '{"test":1}');

  const { status, stderr } = runExpo(
    ["prebuild", "--no-install"],
    projectDirectory,
    {
      EXPO_PUBLIC_CONTENT_API_URL: "https://api.example",
      GOOGLE_SERVICES_FILE: "./push.json",
    },
  );
  if (status !== 0) throw new Error(`expo prebuild failed: ${stderr}`);
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

test("resolves the images from dev/ with no environment variable", () => {
  const { stdout } = runExpo(["config", "dev", "--json"], REPOSITORY_ROOT);
  const imagePaths = stdout.match(/[^"]+\.png/g);

  expect(
    imagePaths.filter(
      (imagePath) =>
        !fs.existsSync(path.join(REPOSITORY_ROOT, "dev", imagePath)),
    ),
  ).toEqual([]);
});

describe("Android", () => {
  test("forces right-to-left from the first launch", () => {
    expect(getAndroidString("ExpoLocalization_forcesRTL")).toBe("true");
  });

  test("has the publisher's name", () => {
    expect(getAndroidString("app_name")).toBe("صوت النيل");
  });

  test("has the publisher's application id", () => {
    expect(readProjectFile("android/app/build.gradle")).toContain(
      "applicationId 'example.nilevoice.app'",
    );
  });

  test("requests only network access and vibration itself", () => {
    const requestedNames = getManifestAttributes("uses-permission")
      .filter((attributes) => attributes["tools:node"] !== "remove")
      .map((attributes) => attributes["android:name"]);

    expect(requestedNames).toEqual([
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test.each([
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
  ])("removes %s from the manifests of libraries", (permission) => {
    expect(getManifestAttributes("uses-permission")).toContainEqual({
      "android:name": `android.permission.${permission}`,
      "tools:node": "remove",
    });
  });

  test("allows no cleartext traffic", () => {
    expect(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).not.toMatch(
      /usesCleartextTraffic|networkSecurityConfig/,
    );
  });

  test("keeps app data out of cloud backups", () => {
    expect(getManifestAttributes("application")).toMatchObject([
      { "android:allowBackup": "false" },
    ]);
  });

  test("declares no background playback service", () => {
    expect(getManifestAttributes("service")).toEqual([]);
  });

  test("opens the publisher's links", () => {
    expect(getManifestAttributes("data")).toContainEqual({
      "android:scheme": "nilevoice",
    });
  });

  test.each([
    ["raises the AsyncStorage limit", "AsyncStorage_db_size_in_MB=64"],
    ["minifies releases", "android.enableMinifyInReleaseBuilds=true"],
    ["shrinks resources", "android.enableShrinkResourcesInReleaseBuilds=true"],
    ["compresses native libraries", "expo.useLegacyPackaging=true"],
    ["builds for ARM only", "reactNativeArchitectures=armeabi-v7a,arm64-v8a"],
  ])("%s", (_, expectedLine) => {
    const [name] = expectedLine.split("=");
    const lines = readProjectFile("android/gradle.properties").split("\n");

    expect(lines.filter((line) => line.startsWith(name))).toEqual([
      expectedLine,
    ]);
  });

  test("wraps text by glyph advances, as React Native measures it", () => {
    const styleReference = getAndroidStyleItem(
      "AppTheme",
      "android:textViewStyle",
    );
    const styleName = styleReference.replace("@style/", "");

    expect(getAndroidStyleItem(styleName, "android:useBoundsForWidth")).toBe(
      "false",
    );
  });

  test("delivers a push to the breaking-news channel", () => {
    expect(
      getManifestMetaData(
        "com.google.firebase.messaging.default_notification_channel_id",
      ),
    ).toBe("breaking-news");
  });

  test("does not register for push at launch", () => {
    expect(getManifestMetaData("firebase_messaging_auto_init_enabled")).toBe(
      "false",
    );
  });

  test("takes push credentials from GOOGLE_SERVICES_FILE", () => {
    expect(readProjectFile("android/app/google-services.json")).toBe(
      '{"test":1}',
    );
  });
});

describe("iOS", () => {
  test.each([
    ["ExpoLocalization_forcesRTL", true],
    ["CFBundleDisplayName", "صوت النيل"],
    ["CFBundleURLSchemes", expect.stringMatching(/^nilevoice\s/)],
    ["UIUserInterfaceStyle", "Automatic"],
    ["UIBackgroundModes", ""],
    ["RCTAsyncStorageExcludeFromBackup", true],
  ])("sets %s", (key, expectedValue) => {
    expect(readPlist()[key]).toEqual(expectedValue);
  });

  test("declares no permission prompt", () => {
    expect(Object.keys(readPlist()).join()).not.toContain("UsageDescription");
  });

  test("allows no cleartext traffic", () => {
    const exceptions = Object.entries(readPlist()).filter(([key]) =>
      /^NS(Allows|Exception)/.test(key),
    );

    expect(exceptions).toEqual([["NSAllowsArbitraryLoads", false]]);
  });

  test("declares no tracking in its privacy manifest", () => {
    expect(readPlist("PrivacyInfo.xcprivacy").NSPrivacyTracking).toBe(false);
  });
});
