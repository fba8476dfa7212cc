/** Reads the native projects that `expo prebuild` makes, in a copy of the configuration. */
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { androidLibraryFolders } from "./support/autolinking";

const copy = mkdtempSync(join(tmpdir(), "prebuild-"));
const read = (path: string) => readFileSync(resolve(copy, path), "utf8");
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync("npx", ["expo", "prebuild", "--no-install"], { cwd: copy, env, stdio: "pipe" });
});
afterAll(() => rmSync(copy, { recursive: true }));

describe("Android", () => {
  const manifest = (variant: string) => read(`android/app/src/${variant}/AndroidManifest.xml`);
  const permissionsIn = (xml: string) => all(xml, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const removedIn = (xml: string) => all(xml, /android:name="([^"]+)" tools:node="remove"/g);

  it("removes from a release every permission that the app or a linked library asks for", () => {
    const libraryManifests = androidLibraryFolders()
      .flatMap((folder) =>
        ["main", "release"].map((variant) => join(folder, "src", variant, "AndroidManifest.xml")),
      )
      .filter(existsSync);
    const asked = [manifest("main"), manifest("release"), ...libraryManifests.map(read)].flatMap(
      permissionsIn,
    );

    expect(libraryManifests.length).toBeGreaterThan(10);
    expect(new Set(asked)).toEqual(new Set(removedIn(manifest("release"))));
  });

  it("forgets an intent that Recents replays, before Expo reads it", () => {
    const { package: id } = JSON.parse(read("app.json")).expo.android;
    const activity = read(`android/app/src/main/java/${id.replaceAll(".", "/")}/MainActivity.kt`);
    expect(activity).toMatch(/fun onCreate.*LAUNCHED_FROM_HISTORY.*intent = .*super\.onCreate/s);
  });

  it("offers itself for a PDF under Open with and Share, in its one running task", () => {
    const filters = all(manifest("main"), /<intent-filter(.*?)<\/intent-filter>/gs);
    const typed = filters.filter((filter) => filter!.includes("mimeType"));
    // The development client adds its own "exp+" scheme to every VIEW filter.
    const values = (filter?: string) =>
      all(filter!, /android:(?:name|scheme|mimeType)="(?!exp\+)(.+?)"/g);
    const common = ["application/pdf", "android.intent.category.DEFAULT"];
    expect(typed.map((filter) => values(filter).sort())).toEqual(
      expect.arrayContaining([
        [...common, "android.intent.action.VIEW", "content"].sort(),
        [...common, "android.intent.action.SEND"].sort(),
      ]),
    );
    expect(typed).toHaveLength(2);
    expect(manifest("main")).toContain('android:launchMode="singleTask"');
    expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
      /"share_into_scheme".*>pdfprep</,
    );
  });

  it("lets a debug build reach Metro", () => {
    expect(permissionsIn(manifest("main"))).toContain("android.permission.INTERNET");
    expect(removedIn(manifest("main") + manifest("debug"))).toEqual([]);
  });

  it.each(["cloud-backup", "device-transfer"])("keeps documents and records out of %s", (route) => {
    expect(manifest("main")).toContain('android:allowBackup="false"');
    const [rules] = all(manifest("main"), /android:dataExtractionRules="@(.+?)"/g);
    const [section] = all(
      read(`android/app/src/main/res/${rules}.xml`),
      new RegExp(`<${route}>(.*)</${route}>`, "gs"),
    );
    expect(all(section!, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(["root", "file", "database", "sharedpref"]),
    );
  });
});

describe("iOS", () => {
  const infoPlist = () => read("ios/PDFPrep/Info.plist");

  it("has no permission prompt but the development launcher's, which a release strips", () => {
    expect(all(infoPlist(), /<key>(\w+UsageDescription)</g)).toEqual([
      "NSLocalNetworkUsageDescription",
    ]);
    expect(read("ios/PDFPrep.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
  });

  it("keeps records out of backups, and documents out of the Files app and iCloud", () => {
    expect(infoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(infoPlist()).not.toContain("UIFileSharingEnabled");
    expect(read("ios/PDFPrep/PDFPrep.entitlements")).not.toMatch(/icloud/i);
  });

  it("has the scene life cycle, without which the iOS 27 SDK stops it at launch", () => {
    expect(infoPlist()).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    expect(read("ios/PDFPrep/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  });

  it("offers to open a copy of a PDF, with no extension or app group", () => {
    expect(infoPlist()).toMatch(/LSItemContentTypes<\/key>\s*<array>\s*<string>com\.adobe\.pdf</);
    expect(infoPlist()).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
    expect(read("ios/PDFPrep/PDFPrep.entitlements")).not.toContain("application-groups");
  });

  it("speaks English and French", () => {
    expect(infoPlist()).toMatch(
      /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>fr</,
    );
  });
});
