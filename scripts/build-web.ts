/** Exports the web app to dist/web, or to the folder given. */
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { runOrExit } from "./setup/run.mjs";

const folder = process.argv[2] ?? "dist/web";

Object.assign(process.env, { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" });
runOrExit("npx", "expo", "export", "--platform", "web", "--output-dir", folder);
// Many static hosts answer an unknown path with this page, so a reload on any route opens the app.
copyFileSync(join(folder, "index.html"), join(folder, "404.html"));
