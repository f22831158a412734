import { screen } from "expo-router/testing-library";

import { fillField, launchApp, press } from "../app-driver";
import { listReminderTimes } from "../feeding-driver";
import { seedServices } from "../seed-services";

it("shows and schedules the next feeding 7 days after a feeding at 10:00", async () => {
  const services = seedServices();
  await launchApp(services);
  await press("Add animal");
  await fillField("Name", "Juno");
  await fillField("Feed every", "7");
  await fillField("Feeding time", "18:00");
  await press("Save");

  await press("Log feeding");
  await press("Save");
  await press("Back");

  expect(screen.getByRole("button", { name: /^Juno.*17 Jan 18:00/ })).toBeOnTheScreen();
  expect(listReminderTimes(services)).toEqual(["2027-01-17T17:00:00.000Z"]);
});
