const appConfig = require("../tailwind.config");

module.exports = {
  ...appConfig,
  content: { relative: true, files: ["../src/**/*.{ts,tsx}", "./{panel,stand-ins}/*.tsx"] },
};
