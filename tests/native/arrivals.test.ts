/** A PDF from another app, from the system's link to the app's folder. */
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { Linking } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { device } from "@/platform/device";
import type { OfferedFile } from "@/types/device";
import { failureOf } from "../platform/support/filesContract";
import { container, providers } from "./support/nativeFileSystem";
import { intents } from "./support/setup";

const isAndroid = process.env.EXPO_OS === "android";
const NAME = "Été [1] 100% #2.pdf";
const CONTENT = "content://com.example.mail/attachments/17";
const APP = join(container, "Documents/pdf-prep");
const INBOX = join(container, "Documents/Inbox");
const ORIGINAL = join(isAndroid ? join(container, "user") : INBOX, NAME);

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

/** Does what the system does before it tells the app, and returns the link that it tells. */
function handOver(route: string): string {
  mkdirSync(dirname(ORIGINAL), { recursive: true });
  writeFileSync(ORIGINAL, "%PDF");
  providers.set(CONTENT, { path: ORIGINAL, name: NAME });
  if (route === "Share") {
    intents.shared = CONTENT;
    return "pdfprep://expo-sharing";
  }
  return (intents.link = isAndroid ? CONTENT : `file://${INBOX}/${encodeURIComponent(NAME)}`);
}

async function launch(): Promise<Promise<OfferedFile>[]> {
  const arrivals: Promise<OfferedFile>[] = [];
  await device.prepare();
  device.watchArrivals((arriving) => arrivals.push(arriving));
  return arrivals;
}

function announce(url: string): void {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

afterEach(() => rmSync(APP, { recursive: true, force: true }));

describe.each(isAndroid ? ["Open with", "Share"] : ["Open in"])("%s", (route) => {
  it.each(["closed", "running"])("brings the file, once, to an app that is %s", async (state) => {
    if (state === "closed") {
      handOver(route);
    }
    const arrivals = await launch();
    if (state === "running") {
      announce(handOver(route));
    }
    const [file, ...others] = await Promise.all(arrivals);
    expect([file, others]).toMatchObject([{ name: NAME, sizeBytes: 4 }, []]);
    // While it waits, Android has copied nothing, and iOS's copy has left the folder that is backed up.
    expect([existsSync(ORIGINAL), filesIn(APP).length]).toEqual(isAndroid ? [true, 0] : [false, 1]);

    await file!.copyTo("sources/1.pdf");
    await file!.discard();
    expect(readFileSync(join(APP, "sources/1.pdf"), "utf8")).toBe("%PDF");
    expect([existsSync(ORIGINAL), filesIn(APP).length]).toEqual([isAndroid, 1]);
    expect(await launch()).toEqual([]);
  });

  it("leaves nothing of a file that is refused", async () => {
    handOver(route);
    await (await (await launch())[0]!).discard();
    expect([existsSync(ORIGINAL), filesIn(APP)]).toEqual([isAndroid, []]);
  });

  it("names the failure when the file is out of reach", async () => {
    handOver(route);
    providers.clear();
    rmSync(ORIGINAL);
    expect(await failureOf((await launch())[0]!)).toBe("FileAccessFailed");
  });

  it("is kept from the router, which starts on Home", async () => {
    const path = handOver(route);
    await Promise.all(await launch());
    expect([true, false].map((initial) => redirectSystemPath({ path, initial }))).toEqual([
      "/",
      null,
    ]);
  });
});

it("leaves any other link to the router", async () => {
  const arrivals = await launch();
  announce("pdfprep://history");
  expect(arrivals).toEqual([]);
  expect(redirectSystemPath({ path: "pdfprep://history", initial: false })).toBe(
    "pdfprep://history",
  );
});

if (isAndroid) {
  it("takes a file whose provider tells neither name nor size", async () => {
    handOver("Open with");
    providers.set(CONTENT, { path: ORIGINAL, isPipe: true });
    expect(await (await launch())[0]).toMatchObject({ name: "document.pdf", sizeBytes: null });
  });
} else {
  it("sweeps what an earlier launch left in the inbox, and spares the file of this one", async () => {
    handOver("Open in");
    writeFileSync(join(INBOX, "abandoned.pdf"), "%PDF");
    await device.prepare();
    expect(readdirSync(INBOX)).toEqual([NAME]);
  });
}
