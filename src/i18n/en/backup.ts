export const backup = {
  welcome: {
    reminders: "A reminder when each animal is due",
    breeding: "Lay and hatch dates, counted for you",
    privacy: "Everything stays on this phone",
    startEmpty: "Start empty",
    importFile: "Import from file",
  },
} as const;
