import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { device } from "@/platform/device";
import { failureOf } from "../platform/support/filesContract";
import { container, disk, pathOf, providers } from "./support/nativeFileSystem";
import { nativePageRenderer } from "./support/nativeRenderer";
import { build, haptics, picker, sharing } from "./support/setup";

const isAndroid = process.env.EXPO_OS === "android";
const APP = "Documents/pdf-prep";
const INBOX = "tmp/app.pdfprep-Inbox";

function plant(path: string): string {
  const file = join(container, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, "%PDF");
  return file;
}

/** Android hands over the user's own file, and iOS a copy in the app's inbox. */
function offer(size: number | null = 4, isPipe = false): string {
  const file = plant(isAndroid ? "user/bail été.pdf" : `${INBOX}/bail été.pdf`);
  const uri = isAndroid
    ? "content://documents/document/primary%3Abail.pdf"
    : pathToFileURL(file).href;
  providers.set(uri, { path: file, isPipe });
  picker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "bail été.pdf", size }],
  });
  return file;
}

afterEach(() => {
  disk.freeBytes = 10e9;
  build.hasPageRenderer = true;
  jest.clearAllMocks();
});

describe("at launch", () => {
  it("clears what a killed job left, and keeps documents", async () => {
    const leftovers = [plant(`${APP}/scratch/staging.pdf`)];
    if (!isAndroid) {
      leftovers.push(plant(`${INBOX}/abandoned.pdf`));
    }
    const output = plant(`${APP}/outputs/copy.pdf`);
    await device.prepare();
    expect([...leftovers, output].filter(existsSync)).toEqual([output]);
  });

  it("asks iOS alone to keep the app's folder out of backups", async () => {
    await device.prepare();
    const asked = isAndroid ? [] : [[`${pathToFileURL(join(container, APP)).href}/`]];
    expect(nativePageRenderer.excludeFromBackup.mock.calls).toEqual(asked);
  });

  it("does without the native module", async () => {
    build.hasPageRenderer = false;
    await expect(device.prepare()).resolves.toBeUndefined();
  });
});

describe("the picker", () => {
  it("tells the size before any copy, and leaves only the user's own file outside", async () => {
    const offered = offer();
    const picked = (await device.pickPdf())!;
    expect(picker.getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: ["application/pdf"], copyToCacheDirectory: false }),
    );
    expect(picked).toMatchObject({ name: "bail été.pdf", sizeBytes: 4 });

    await picked.copyTo("sources/1.pdf");
    await picked.discard();
    expect(readFileSync(join(container, APP, "sources/1.pdf"), "utf8")).toBe("%PDF");
    expect(existsSync(offered)).toBe(isAndroid);
  });

  it("brings in the whole of a file that its provider streams", async () => {
    offer(null, true);
    await (await device.pickPdf())!.copyTo("sources/streamed.pdf");
    expect(await device.files.size("sources/streamed.pdf")).toBe(4);
  });

  it("discards a refused file's copy, never the user's own", async () => {
    const offered = offer(null);
    const picked = (await device.pickPdf())!;
    await picked.discard();
    expect([picked.sizeBytes, existsSync(offered)]).toEqual([null, isAndroid]);
  });

  it("gives null when it is closed", async () => {
    picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await device.pickPdf()).toBeNull();
  });
});

it("leaves no half copy on a full disk", async () => {
  plant(`${APP}/whole.pdf`);
  disk.freeBytes = 2;
  expect(await failureOf(device.files.copy("whole.pdf", "half.pdf"))).toBe("NotEnoughStorage");
  expect(await device.files.size("half.pdf")).toBeNull();
});

it.each(["share", "preview"] as const)(
  "%s hands over the file under its own name",
  async (call) => {
    const file = plant(`${APP}/outputs/Scan [1] 50%.pdf`);
    await device[call]("outputs/Scan [1] 50%.pdf");
    const [uri, options] = sharing.shareAsync.mock.lastCall as unknown as [string, object];
    expect([pathOf(uri), options]).toEqual([file, { mimeType: "application/pdf" }]);
    expect(await failureOf(device[call]("outputs/gone.pdf"))).toBe("FileMissing");
  },
);

it("takes a second tap on Share for no failure, and reports any other", async () => {
  plant(`${APP}/outputs/copy.pdf`);
  const failWith = (code: string): unknown =>
    sharing.shareAsync.mockRejectedValueOnce(Object.assign(new Error("Rejected"), { code }));
  failWith("ERR_SHARING_IN_PROGRESS");
  await expect(device.share("outputs/copy.pdf")).resolves.toBeUndefined();
  failWith("ERR_SHARING_FAILED");
  expect(await failureOf(device.share("outputs/copy.pdf"))).toBe("FileAccessFailed");
});

it("taps without Android's vibrator, which needs a permission", async () => {
  await device.tap();
  expect([haptics.performHapticsAsync.mock.calls, haptics.impactAsync.mock.calls]).toEqual(
    isAndroid ? [[["context-click"]], []] : [[], [["light"]]],
  );
});
