import { refuseDamagedPages } from "./damagedPages";
import { keepArchivalLayout } from "./keepArchivalLayout";
import { pruneResources } from "./pruneResources";
import { removeSignatures } from "./removeSignatures";

/** How every workflow but Correction Copy begins. */
export const OPENING_STEPS = [
  keepArchivalLayout,
  pruneResources,
  refuseDamagedPages,
  removeSignatures,
];
