/** Makes Android's release build ask for no permission, and keeps its data on the device. */
const { mkdir, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** What Expo's template and the linked libraries ask for. Debug builds keep them, to reach Metro. */
const PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From Play's install referrer library, which expo-application links.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${PERMISSIONS.map((name) => `  <uses-permission android:name="${name}" tools:node="remove" />`).join("\n")}
</manifest>
`;

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. */
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

function withSourceFile(config, path, text) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, "app/src", path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withPrivateAndroid(config) {
  config = withSourceFile(config, "release/AndroidManifest.xml", RELEASE_MANIFEST);
  config = withSourceFile(config, "main/res/xml/data_extraction_rules.xml", EXTRACTION_RULES);
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
};
