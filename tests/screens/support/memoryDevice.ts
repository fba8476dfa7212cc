import type { Device } from "@/types/device";
import { PrepError } from "@/types/errors";
import { fixedEngine } from "./fixedEngine";
import { phone } from "./phone";

const files: Device["files"] = {
  async copy(from, to) {
    const pdf = phone.files.get(from);
    if (!pdf) throw new PrepError("FileMissing");
    phone.files.set(to, pdf);
  },
  move: (from, to) => files.copy(from, to).then(() => files.remove(from)),
  async remove(path) {
    for (const gone of [path, ...phone.paths(`${path}/`)]) phone.files.delete(gone);
  },
  list: async (folder) => [
    ...new Set(phone.paths(`${folder}/`).map((path) => path.split("/")[1]!)),
  ],
  size: async (path) => phone.files.get(path)?.inspection.sizeBytes ?? null,
  freeBytes: async () => phone.freeBytes,
};

export const memoryDevice: Device = {
  engine: fixedEngine,
  files,
  prepare: () => files.remove("scratch"),
  async pickPdf() {
    if (!phone.picked) return null;
    const { name, pdf, tellsSize } = phone.picked;
    return {
      name,
      sizeBytes: tellsSize ? pdf.inspection.sizeBytes : null,
      async copyTo(path) {
        phone.copiedFromPicker++;
        phone.files.set(path, pdf);
      },
      discard: async () => {},
    };
  },
  share: async (path) => void phone.handedOver.push(`share ${path}`),
  preview: async (path) => void phone.handedOver.push(`preview ${path}`),
  tap: async () => void phone.taps++,
};
