import { execFileSync } from "node:child_process";

function autolinking(command: string, platform: string) {
  const args = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", args, { encoding: "utf8" }));
}

export function linkedModules(
  platform: "apple" | "android",
): { projects?: { sourceDir: string }[] }[] {
  return autolinking("resolve", platform).modules;
}

/** The Gradle project of every Expo module and React Native library in an Android build. */
export function androidLibraryFolders(): string[] {
  const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    autolinking("react-native-config", "android").dependencies,
  );
  return [
    ...linkedModules("android").flatMap(({ projects = [] }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
