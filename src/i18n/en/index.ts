import { about } from "./about";
import { animals } from "./animals";
import { backup } from "./backup";
import { breeding } from "./breeding";
import { care } from "./care";
import { common } from "./common";
import { feeding } from "./feeding";
import { form } from "./form";
import { format } from "./format";
import { labels } from "./labels";
import { photos } from "./photos";
import { reminders } from "./reminders";
import { report } from "./report";
import { settings } from "./settings";
import { terrariums } from "./terrariums";
import { timeline } from "./timeline";
import { widget } from "./widget";

export const en = {
  about,
  animals,
  backup,
  breeding,
  care,
  common,
  feeding,
  form,
  format,
  labels,
  photos,
  reminders,
  report,
  settings,
  terrariums,
  timeline,
  widget,
};
