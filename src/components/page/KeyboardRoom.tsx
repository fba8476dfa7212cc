import { Fragment } from "react";

/** iOS and browsers scroll a focused field clear of the keyboard by themselves. */
export const KeyboardRoom = Fragment;
