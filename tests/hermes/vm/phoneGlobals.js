/** What React Native and Expo add to Hermes, from the packages that they take it from. */
import "./olderVm";
import structuredClone from "@ungap/structured-clone";
import { AbortController, AbortSignal } from "abort-controller/dist/abort-controller";
import { installAbortSignalPatch } from "expo/src/winter/AbortSignal";
import { DOMException } from "expo/src/winter/DOMException";
import { TextDecoder } from "expo/src/winter/TextDecoder";

const log = (...parts) => print("console:", ...parts);
const queueMicrotask = (task) => void Promise.resolve().then(task);

Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  process: { env: { NODE_ENV: "production" } },
  console: {
    log,
    info: log,
    warn: log,
    error: log,
    assert: (holds, ...parts) => holds || log(...parts),
  },
  performance: { now: () => Date.now() },
  queueMicrotask,
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
  DOMException,
  TextDecoder,
  structuredClone,
});
Symbol.asyncIterator ??= Symbol.for("Symbol.asyncIterator");

// On a phone it is a microtask, so it gives the screen no turn.
globalThis.setImmediate = queueMicrotask;
