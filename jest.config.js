// Jest runs the tests that need React Native's runtime. Vitest runs the rest.
const preset = require("jest-expo/jest-preset");

const ES_MODULES = ["@noble", "@reduxjs/toolkit", "immer", "react-redux"];
const [untransformed, ...alsoUntransformed] = preset.transformIgnorePatterns;

const project = (name, setupFilesAfterEnv) => ({
  displayName: name,
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/modules", `<rootDir>/tests/${name}`],
  testMatch: [`<rootDir>/tests/${name}/**/*.test.{ts,tsx}`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    untransformed.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
    ...alsoUntransformed,
  ],
  setupFilesAfterEnv,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("screens", ["<rootDir>/tests/screens/support/setup.ts"]),
    project("native", []),
  ],
};
