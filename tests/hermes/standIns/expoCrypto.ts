/** expo-crypto, with ids that are the same in every run. */
let count = 0;

export const randomUUID = (): string =>
  `00000000-0000-4000-8000-${String(++count).padStart(12, "0")}`;
