import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const PLATFORM = [
  "react",
  "react-*",
  "@react-*/*",
  "@reduxjs/*",
  "expo",
  "expo-*",
  "@expo/*",
  "node:*",
];
const folders = (...names) => names.flatMap((name) => [`@/${name}`, `@/${name}/**`]);
const SCREEN_SIDE = folders("app", "screens", "components", "theme");
const ABOVE_ENGINE = [...SCREEN_SIDE, ...folders("store", "platform", "cli", "lang")];

/** Imports point one way: screens → store → engine → steps → pdf. */
function layer(files, forbidden) {
  const patterns = [
    { group: forbidden, message: "Imports point one way: see docs/architecture.md." },
  ];
  if (forbidden.includes("expo")) patterns.push({ group: ["../**"], message: "Use the @/ alias." });
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["dist", ".expo", "ios", "android", "coverage", "expo-env.d.ts"]),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: { ...globals.browser, ...globals.node } } },
  {
    files: ["**/*.tsx", "src/{screens,components,store,lang}/**", "src/theme.ts"],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat["jsx-runtime"],
      reactHooks.configs.flat["recommended-latest"],
    ],
    settings: { react: { version: "detect" } },
    rules: { "react/prop-types": "off", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["{src,modules,scripts}/**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["tests/**", "**/*.{js,cjs}"],
    languageOptions: { globals: globals.jest },
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
  layer(["src/{screens,components}/**"], folders("app", "engine", "cli")),
  layer(["src/{store,platform,cli}/**"], SCREEN_SIDE),
  layer(["src/engine/**"], [...PLATFORM, ...ABOVE_ENGINE]),
  layer(
    ["src/engine/steps/**"],
    [...PLATFORM, ...ABOVE_ENGINE, "@/engine/*", "!@/engine/pdf", "!@/engine/steps"],
  ),
  layer(["src/engine/pdf/**"], [...PLATFORM, ...ABOVE_ENGINE, "@/engine/*", "!@/engine/pdf"]),
  layer(["src/rules/**"], [...PLATFORM, ...ABOVE_ENGINE, ...folders("engine")]),
  layer(["src/types/**"], [...PLATFORM, ...ABOVE_ENGINE, ...folders("engine", "rules")]),
  prettier,
);
