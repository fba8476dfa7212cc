/**
 * What a phone's Hermes has and hermes-engine-cli 0.12 lacks. Add to it as the code needs, and run
 * harness.test.ts on the phone's Hermes: there, nothing may be supplied.
 */
import { fromByteArray, toByteArray } from "base64-js";

export const supplied = [];

function supply(owner, members) {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in owner)) {
      supplied.push(name);
      Object.defineProperty(owner, name, { value, writable: true, configurable: true });
    }
  }
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

supply(String.prototype, { at });
supply(Object.getPrototypeOf(Uint8Array.prototype), { at });
supply(Array.prototype, {
  at,
  toReversed() {
    return [...this].reverse();
  },
  toSpliced(...change) {
    const copy = [...this];
    copy.splice(...change);
    return copy;
  },
  with(index, value) {
    return this.toSpliced(index, 1, value);
  },
});

supply(Promise, {
  withResolvers() {
    const resolvers = {};
    const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
    return { promise, ...resolvers };
  },
  allSettled: (promises) =>
    Promise.all(
      [...promises].map((promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: "fulfilled", value }),
          (reason) => ({ status: "rejected", reason }),
        ),
      ),
    ),
});

supply(globalThis, {
  atob: (text) => Array.from(toByteArray(text), (byte) => String.fromCharCode(byte)).join(""),
  btoa: (text) => fromByteArray(new Uint8Array(text.length).map((_, at) => text.charCodeAt(at))),
  TextEncoder: class {
    encode(text = "") {
      const whole = text.replace(/\p{Cs}/gu, "\ufffd");
      const bytes = unescape(encodeURIComponent(whole));
      return new Uint8Array(bytes.length).map((_, index) => bytes.charCodeAt(index));
    }
  },
});
