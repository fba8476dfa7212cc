/**
 * Android starts an app from Recents, or restores it, with the intent that first started it. That
 * file was dealt with then, and the right to read it has ended.
 */
const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

/** It runs before Expo's listeners, which read the intent in `super.onCreate`. */
const FORGET_INTENT = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withoutReplayedIntent(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_INTENT,
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      tag: "forget-replayed-intent",
      comment: "    //",
    }).contents;
    return mod;
  });
};
