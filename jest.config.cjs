const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "standard-navigation",
  "d3-",
  "internmap",
  "supercluster",
  "kdbush",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/mobile-app/**/__tests__/**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/mobile-app/(domain|stores)/"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile-app/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
