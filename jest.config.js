// Jest runs the tests that need React Native's runtime. Vitest runs the rest.
const preset = require("jest-expo/jest-preset");

const ES_MODULES = ["@noble", "@reduxjs/toolkit", "immer", "p-limit", "yocto-queue", "react-redux"];
const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;

const project = (folder, platformPreset) => ({
  displayName: `${folder} (${platformPreset})`,
  preset: platformPreset,
  roots: ["<rootDir>/src", `<rootDir>/tests/${folder}`],
  testMatch: [`<rootDir>/tests/${folder}/**/*.test.{ts,tsx}`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    untransformed.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
    ...alsoUntransformed,
  ],
  setupFilesAfterEnv: [`<rootDir>/tests/${folder}/support/setup.ts`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("screens", "jest-expo"),
    project("native", "jest-expo/ios"),
    project("native", "jest-expo/android"),
  ],
};
