/** Puts a stand-in behind each native module. Expo's JavaScript above them is the real one. */
import { randomFillSync, randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { container, nativeFileSystem, nativeLegacyFileSystem } from "./nativeFileSystem";
import { nativePageRenderer } from "./nativeRenderer";

const FONT = "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";

function standIn(library: string, file: string, native: object): void {
  const path = join(dirname(require.resolve(library)), file);
  jest.doMock(path, () => ({ __esModule: true, default: native }));
}

export const picker = { getDocumentAsync: jest.fn() };
/** The last link that the system brought, and the address in Android's last share. */
export const intents = { link: null as string | null, shared: null as string | null };
const linking = {
  getLinkingURL: () => intents.link,
  clearInitialURL: () => (intents.link = null),
};
export const sharing = {
  shareAsync: jest.fn(async () => {}),
  getSharedPayloads() {
    if (process.env.EXPO_OS === "ios") {
      throw new Error("The app has no app group");
    }
    return intents.shared ? [{ value: intents.shared, shareType: "file" }] : [];
  },
  clearSharedPayloads: () => (intents.shared = null),
};
export const haptics = { impactAsync: jest.fn(), performHapticsAsync: jest.fn() };
export const build = { hasPageRenderer: true };

// Made-up PDFs are saved where the end of the test removes them.
process.env.PDFPREP_TEST_FOLDER = container;

standIn("expo-file-system", "ExpoFileSystem", nativeFileSystem);
jest.dontMock("expo-file-system/legacy");
standIn("expo-file-system/legacy", "ExponentFileSystem", nativeLegacyFileSystem);
standIn("expo-document-picker", "ExpoDocumentPicker", picker);
standIn("expo-sharing", "SharingNativeModule", sharing);
standIn("expo-linking", "ExpoLinking", linking);
standIn("expo-haptics", "ExpoHaptics", haptics);
standIn("expo-crypto", "ExpoCrypto", { getRandomValues: randomFillSync, randomUUID });

jest.doMock("expo-application", () => ({ applicationId: "app.pdfprep" }));
jest.doMock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: `file://${require.resolve(FONT)}` }),
    }),
  },
}));
jest.doMock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name: string) =>
    name === "PageRenderer" && build.hasPageRenderer ? nativePageRenderer : null,
}));

afterAll(() => rmSync(container, { recursive: true }));
