/** `npm start`: opens the web build in a browser, with Metro serving development builds too. */
import "./setup/packages.mjs";
import { succeeds } from "./setup/run.mjs";

// The app needs no Expo account, and no answer from Expo's servers.
Object.assign(process.env, { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" });
process.exitCode = succeeds("npx", "expo", "start", "--web", ...process.argv.slice(2)) ? 0 : 1;
