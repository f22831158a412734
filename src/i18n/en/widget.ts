export const widget = {
  overdueSince: "Overdue since {{when}}",
  /** The layouts receive these as plain strings and replace `{{count}}` themselves. */
  layout: {
    heading: "NEXT FEEDING",
    empty: "No feedings scheduled",
    followingPrefix: "Then ",
    countdownPrefix: "in ",
    withinHour: "within the hour",
    inHours: "in {{count}} h",
    inDays: "in {{count}} days",
  },
} as const;
