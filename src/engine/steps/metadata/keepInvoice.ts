/** An e-invoice is its attached XML, and is recognised by its XMP (Factur-X 1.07, 6.2 and 6.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { PDF_A } from "@/engine/pdf/archival";
import { E_INVOICE, fileNameOf } from "@/engine/pdf/attachments";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictAt, key } from "@/engine/pdf/objects";
import { escapeXml, type Namespace, namespacesIn, xmpStream, xmpValues } from "@/engine/pdf/xmp";
import { textString } from "./textString";

const ARCHIVAL_PROPERTIES = ["part", "conformance", "rev"];
const INVOICE_PROPERTIES = ["DocumentType", "DocumentFileName", "Version", "ConformanceLevel"];
const PDF_A_SCHEMAS = "http://www.aiim.org/pdfa/ns";

/** Lists the invoice as the only attachment, under a new XMP that holds only its declaration. */
export function keepInvoice(pdf: PdfDocument, invoice: PDFDict, sourceXmp: string): void {
  const { context, catalog } = pdf;
  const file = context.register(invoice);
  const names = dictAt(catalog, "Names") ?? context.obj({});
  names.set(key("EmbeddedFiles"), context.obj({ Names: [textString(fileNameOf(invoice)), file] }));
  catalog.set(key("Names"), names);
  catalog.set(key("AF"), context.obj([file]));
  catalog.set(key("Metadata"), context.register(xmpStream(context, declarationIn(sourceXmp))));
}

function declarationIn(xmp: string): string {
  const [invoice] = namespacesIn(xmp, E_INVOICE);
  return [
    '<?xpacket begin="\xef\xbb\xbf" id="W5M0MpCehiHzreSzNTczkc9d"?>',
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    copyOf(xmp, PDF_A, ARCHIVAL_PROPERTIES),
    copyOf(xmp, E_INVOICE, INVOICE_PROPERTIES),
    invoice ? extensionSchema(invoice.prefix, invoice.uri) : "",
    '</rdf:RDF></x:xmpmeta><?xpacket end="w"?>',
  ].join("\n");
}

function copyOf(xmp: string, namespace: Namespace, names: string[]): string {
  const [declared] = namespacesIn(xmp, namespace);
  if (!declared) {
    return "";
  }
  const properties = names.flatMap((name) =>
    xmpValues(xmp, namespace, name)
      .slice(0, 1)
      .map((value) => element(`${declared.prefix}:${name}`, escapeXml(value))),
  );
  return description({ [declared.prefix]: declared.uri }, properties.join("\n"));
}

/** PDF/A allows a namespace that it does not know only with this description of it. */
function extensionSchema(prefix: string, uri: string): string {
  const properties = INVOICE_PROPERTIES.map((name) =>
    record("pdfaProperty", { name, valueType: "Text", category: "external", description: name }),
  );
  const schema = record("pdfaSchema", {
    schema: "Electronic invoice",
    namespaceURI: escapeXml(uri),
    prefix,
    property: element("rdf:Seq", properties.join("\n")),
  });
  return description(
    {
      pdfaExtension: `${PDF_A_SCHEMAS}/extension/`,
      pdfaSchema: `${PDF_A_SCHEMAS}/schema#`,
      pdfaProperty: `${PDF_A_SCHEMAS}/property#`,
    },
    element("pdfaExtension:schemas", element("rdf:Bag", schema)),
  );
}

function description(namespaces: Record<string, string>, content: string): string {
  const declarations = Object.entries(namespaces).map(
    ([prefix, uri]) => ` xmlns:${prefix}="${escapeXml(uri)}"`,
  );
  return element("rdf:Description", content, ` rdf:about=""${declarations.join("")}`);
}

function record(prefix: string, fields: Record<string, string>): string {
  const members = Object.entries(fields).map(([name, text]) => element(`${prefix}:${name}`, text));
  return element("rdf:li", members.join(""), ' rdf:parseType="Resource"');
}

function element(name: string, content: string, attributes = ""): string {
  return `<${name}${attributes}>${content}</${name}>`;
}
