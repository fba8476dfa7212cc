/**
 * What Node has and a phone lacks: Hermes 250829098, with the globals that React Native 0.86 and
 * Expo add. jest-expo already brings Expo's TextDecoder, which reads UTF-8 alone.
 */
import { AbortController, AbortSignal } from "abort-controller/dist/abort-controller";

const MISSING: [owner: object, names: string][] = [
  [globalThis, "WebAssembly Buffer crypto Atomics SharedArrayBuffer FinalizationRegistry Iterator"],
  [globalThis, "MessageChannel CompressionStream DecompressionStream"],
  [Intl, "PluralRules ListFormat RelativeTimeFormat DisplayNames Segmenter Locale"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Object.getPrototypeOf(Uint8Array.prototype), "toSorted toReversed with"],
  [Uint8Array, "fromBase64 fromHex"],
  [Uint8Array.prototype, "toBase64 toHex"],
  [ArrayBuffer.prototype, "resize transfer"],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    "map filter some every find forEach reduce flatMap take drop toArray",
  ],
];

export async function onHermes<T>(work: () => T | Promise<T>): Promise<T> {
  const restorers = MISSING.flatMap(([owner, names]) =>
    names.split(" ").map((name) => {
      const descriptor = Object.getOwnPropertyDescriptor(owner, name);
      Reflect.deleteProperty(owner, name);
      return () => descriptor && Object.defineProperty(owner, name, descriptor);
    }),
  );
  try {
    return await work();
  } finally {
    for (const restore of restorers) {
      restore();
    }
  }
}

// React Native's signal has no `reason` and no `throwIfAborted`.
const { any, timeout } = globalThis.AbortSignal;
Object.assign(globalThis, {
  AbortController,
  AbortSignal: Object.assign(AbortSignal, { any, timeout }),
});
