/** Turns a value into bytes and back, keeping what JSON loses. Both runtimes use it. */
import { strFromU8, strToU8 } from "fflate";

const TAG = "$packed";
const LENGTH_BYTES = 4;

/** The layout: the length of the JSON, the JSON, then every Uint8Array that it names. */
export function pack(value: unknown): Uint8Array {
  const blobs: Uint8Array[] = [];
  let size = 0;
  const tagged = (kind: string, content?: unknown): object => ({ [TAG]: kind, content });

  function plain(item: unknown): unknown {
    if (item instanceof Uint8Array) {
      blobs.push(item);
      return tagged("bytes", [size, (size += item.length)]);
    }
    if (item === undefined || typeof item === "function") {
      return tagged("undefined");
    }
    if (typeof item === "number" && !Number.isFinite(item)) {
      return tagged("number", String(item));
    }
    if (item instanceof Error) {
      // Each runtime words its own errors in its own way.
      const isBuiltIn = item.name !== "Error" && item.name in globalThis;
      return { error: isBuiltIn ? item.name : item.message };
    }
    if (item instanceof Object && Symbol.iterator in item) {
      return Array.from(item as Iterable<unknown>, plain);
    }
    return item && typeof item === "object" ? mapValues(item, plain) : item;
  }

  const json = strToU8(escaped(JSON.stringify(plain(value))), true);
  const packed = new Uint8Array(LENGTH_BYTES + json.length + size);
  new DataView(packed.buffer).setUint32(0, json.length);
  let offset = LENGTH_BYTES;
  for (const part of [json, ...blobs]) {
    packed.set(part, offset);
    offset += part.length;
  }
  return packed;
}

export function unpack<Value>(packed: Uint8Array): Value {
  const end = LENGTH_BYTES + new DataView(packed.buffer, packed.byteOffset).getUint32(0);

  function restore(item: unknown): unknown {
    if (!item || typeof item !== "object") {
      return item;
    }
    if (Array.isArray(item)) {
      return item.map(restore);
    }
    const { [TAG]: kind, content } = item as { [TAG]?: string; content: [number, number] };
    if (kind === "bytes") {
      return packed.subarray(end + content[0], end + content[1]);
    }
    if (kind === "number") {
      return Number(content);
    }
    return kind === "undefined" ? undefined : mapValues(item, restore);
  }
  return restore(JSON.parse(strFromU8(packed.subarray(LENGTH_BYTES, end), true))) as Value;
}

function mapValues(object: object, change: (value: unknown) => unknown): object {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
}

/** In ASCII, even a lone surrogate arrives as it left. */
function escaped(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
