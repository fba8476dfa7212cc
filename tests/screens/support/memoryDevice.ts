import type { Device, OfferedFile } from "@/types/device";
import { PrepError } from "@/types/errors";
import { fixedEngine } from "./fixedEngine";
import { type Offer, phone } from "./phone";

const files: Device["files"] = {
  async copy(from, to) {
    const pdf = phone.files.get(from);
    if (!pdf) {
      throw new PrepError("FileMissing");
    }
    phone.files.set(to, pdf);
  },
  async move(from, to) {
    await files.copy(from, to);
    phone.files.delete(from);
  },
  async remove(path) {
    for (const gone of [path, ...phone.paths(`${path}/`)]) {
      phone.files.delete(gone);
    }
  },
  list: async (folder) => [
    ...new Set(phone.paths(`${folder}/`).map((path) => path.split("/")[1]!)),
  ],
  size: async (path) => phone.files.get(path)?.inspection.sizeBytes ?? null,
  freeBytes: async () => phone.freeBytes,
};

function offered({ name, pdf, tellsSize }: Offer): OfferedFile {
  return {
    name,
    sizeBytes: tellsSize ? pdf.inspection.sizeBytes : null,
    async copyTo(path) {
      phone.copiedFromPicker++;
      phone.files.set(path, pdf);
    },
    discard: async () => {},
  };
}

export const memoryDevice: Device = {
  engine: fixedEngine,
  files,
  prepare: () => files.remove("scratch"),
  pickPdf: async () => phone.picked && offered(phone.picked),
  watchArrivals(onArrival) {
    phone.handOver = (offer) =>
      onArrival(offer instanceof Error ? Promise.reject(offer) : Promise.resolve(offered(offer)));
    phone.startedWith.splice(0).forEach(phone.handOver);
    return () => {};
  },
  share: async (path) => void phone.handedOver.push(`share ${path}`),
  preview: async (path) => void phone.handedOver.push(`preview ${path}`),
  tap: async () => void phone.taps++,
};
