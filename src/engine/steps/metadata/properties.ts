/** The document's properties, which it may hold in its Info dictionary, in its XMP, or in both. */
import type { PDFDict } from "@cantoo/pdf-lib";
import { asName, nameAt, textAt } from "@/engine/pdf/objects";
import { type Namespace, xmpValues } from "@/engine/pdf/xmp";
import type { MetadataReport } from "@/types/metadataReport";

type Properties = MetadataReport["properties"];

const DUBLIN_CORE: Namespace = { uri: /purl\.org\/dc\/elements/, usualPrefix: "dc" };
const BASIC: Namespace = { uri: /ns\.adobe\.com\/xap\/1\.0\/$/, usualPrefix: "xmp" };
const PDF: Namespace = { uri: /ns\.adobe\.com\/pdf\/1\.3/, usualPrefix: "pdf" };

/** ISO 32000-2, table 349. */
const XMP_NAMES: [key: string, namespace: Namespace, name: string][] = [
  ["Title", DUBLIN_CORE, "title"],
  ["Author", DUBLIN_CORE, "creator"],
  ["Author", PDF, "Author"],
  ["Subject", DUBLIN_CORE, "description"],
  ["Keywords", PDF, "Keywords"],
  ["Keywords", DUBLIN_CORE, "subject"],
  ["Creator", BASIC, "CreatorTool"],
  ["Producer", PDF, "Producer"],
  ["CreationDate", BASIC, "CreateDate"],
  ["ModDate", BASIC, "ModifyDate"],
];

export function propertiesOf(info: PDFDict | undefined): Properties {
  return (info?.keys() ?? []).flatMap((name) => {
    const key = asName(name) ?? "";
    const value = (textAt(info, key) ?? nameAt(info, key))?.replaceAll("\0", "").trim();
    return value ? [{ key, value }] : [];
  });
}

/** With whatever the XMP says that they do not. A date is taken only where they have none. */
export function withXmpProperties(known: Properties, xmp: string): Properties {
  const all = [...known];
  for (const [key, namespace, name] of XMP_NAMES) {
    const isDate = key.endsWith("Date");
    const said = all.filter((property) => property.key === key);
    const unsaid = [...new Set(xmpValues(xmp, namespace, name))].filter(
      (text) => !said.some(({ value }) => isDate || value.includes(text)),
    );
    if (unsaid[0]) {
      all.push({ key, value: isDate ? asPdfDate(unsaid[0]) : unsaid.join(", ") });
    }
  }
  return all;
}

function asPdfDate(isoDate: string): string {
  const [day = "", time = ""] = isoDate.split("T");
  const clock = time.replace(/\.\d+/, "").replace(/([+-]\d\d):(\d\d)$/, "$1'$2'");
  return `D:${day.replaceAll("-", "")}${clock.replaceAll(":", "")}`;
}
