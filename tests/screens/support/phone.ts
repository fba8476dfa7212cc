/** The world outside the app, which a test arranges and then examines. */
import type { ErrorName } from "@/types/errors";
import type { FakePdf } from "./documents";

export interface Offer {
  name: string;
  pdf: FakePdf;
  tellsSize: boolean;
}

class Phone {
  locales = [{ languageCode: "en", languageTag: "en-US" }];
  files = new Map<string, FakePdf>();
  freeBytes: number | null = null;
  /** What the picker hands over next; null closes it. */
  picked: Offer | null = null;
  /** The file from another app that the next launch is for. */
  startedWith: Offer[] = [];
  /** Another app gives the running app a file, or fails to. */
  handOver: (offer: Offer | Error) => void = () => {};
  copiedFromPicker = 0;
  handedOver: string[] = [];
  taps = 0;
  /** Engine calls that go on until their signal aborts. */
  stalled = new Set<"run" | "forecast">();
  stoppedForecasts = 0;
  /** The source that the engine keeps prepared. */
  prepared: string | null = null;
  closedComparisons = 0;
  runFailure: ErrorName | null = null;

  reset(): void {
    Object.assign(this, new Phone());
  }

  paths(folder = ""): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(folder));
  }
}

export const phone = new Phone();
