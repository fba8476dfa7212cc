import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { hermes } from "./scripts/lint/hermes.mjs";
import { layers } from "./scripts/lint/layers.mjs";

const SOURCES = ["src/**/*.{ts,tsx}"];
const NEVER_ON_A_PHONE = [
  "src/cli/**",
  "src/platform/{node,web}/**",
  "src/platform/pdfium.ts",
  "**/*.web.*",
];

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
  { plugins: { local: { rules: { hermes, layers } } } },
  { files: SOURCES, rules: { "local/layers": "error" } },
  {
    files: SOURCES,
    ignores: NEVER_ON_A_PHONE,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { "local/hermes": "error" },
  },
  prettier,
  // After Prettier's settings, which turn it off.
  { rules: { curly: "error" } },
);
