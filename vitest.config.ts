import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Code that needs no React Native. The rest of the app runs on the phone presets in jest.config.cjs.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./mobile-app", import.meta.url)) } },
  test: {
    include: ["{contract,server,dev,mobile-app/domain,mobile-app/stores}/**/__tests__/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
