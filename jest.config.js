// The date rules need a zone with daylight saving. Workers inherit this variable.
process.env.TZ = process.env.TEST_TIME_ZONE ?? "Europe/Berlin";

const SCRIPT_PATTERN = "\\.[jt]sx?$";
const ESM_PACKAGES = [
  "@shopify/flash-list",
  "@iconify-icons",
  "d3-",
  "internmap",
  "react-error-boundary",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  const scriptTransform = [transformer, { ...options, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test,plugins}/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
    transform: { [SCRIPT_PATTERN]: scriptTransform, "\\.mjs$": scriptTransform },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: ["ios", "android"].map(createProject),
};
