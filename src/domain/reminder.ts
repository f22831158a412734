/** One local notification. */
export type Reminder = {
  /** Derived from `kind` and the local date and time, so scheduling it again replaces it. */
  id: string;
  kind: "feeding" | "breeding" | "overflow";
  /** From `toISOString`. */
  fireAt: string;
  animalIds: string[];
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
};
