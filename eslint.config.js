const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig } = require("eslint/config");

/** From the outermost layer to the innermost. A layer imports only from the layers after it. */
const LAYERS = [
  ["adapters"],
  ["app"],
  ["components"],
  ["hooks"],
  ["state", "backup", "report", "widget"],
  ["i18n", "services", "constants"],
  ["domain"],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const HERMES_MESSAGE = "Hermes does not provide this.";
const MISSING_INTL_APIS = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
];
const BROWSER_GLOBALS = ["crypto", "document", "indexedDB", "localStorage", "navigator", "window"];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios", "test-results"] },
  expoConfig,
  prettierConfig,
  {
    settings: {
      "import/resolver": { typescript: {} },
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@/",
    },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@test/**", group: "external" }],
          "newlines-between": "always",
        },
      ],
      "no-empty": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./test"] }] },
      ],
      "no-restricted-globals": [
        "error",
        ...BROWSER_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_INTL_APIS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        { property: "formatToParts", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "@expo/*", "@legendapp/*"] },
      ],
    },
  },
  { files: ["**/*.{js,cjs}"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["test/**", "**/__tests__/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
