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
  // The same compilation as in Metro, React Compiler included.
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/mobile-app/**/__tests__/**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/mobile-app/(domain|stores)/"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile-app/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }], "\\.mjs$": ["babel-jest", { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
