export const settings = {
  units: "Units",
  weightUnit: "Weight unit",
  app: "App",
  about: "About Mossback",
  aboutHint: "Version, privacy and credits",
} as const;
