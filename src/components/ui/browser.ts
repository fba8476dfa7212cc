/** What only a browser needs from the controls: see browser.web.ts. */
import type * as Web from "./browser.web";

export const pressOnSpace: typeof Web.pressOnSpace = () => ({});
export const moveOnArrows: typeof Web.moveOnArrows = () => ({});
export const isRepeatedClick: typeof Web.isRepeatedClick = () => false;
export const thumbWhenOn: typeof Web.thumbWhenOn = () => ({});
export const nameDocument: typeof Web.nameDocument = () => undefined;
