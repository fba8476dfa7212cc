import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Jest runs tests/screens and tests/native, which need jest-expo. Vitest runs the rest.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["tests/{rules,engine,platform,cli,project,corpus,browser,hermes}/**/*.test.ts"],
    globalSetup: "tests/support/temporaryFolder.ts",
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
