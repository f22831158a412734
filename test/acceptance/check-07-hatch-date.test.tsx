import { screen } from "expo-router/testing-library";

import { fillField, press } from "../app-driver";
import { juno } from "../breeding-builders";
import { launchBreeding, listReminderDates } from "../breeding-driver";

async function logEggsOnMarchFirst(today) {
  jest.setSystemTime(new Date(`${today}T10:00:00`));
  const services = await launchBreeding(`/animal/${juno.id}`);
  await press("Log event");
  await press(/^Egg laying/);
  await fillField("Date", "2027-03-01");
  await fillField("Fertile", "6");
  await fillField("Days", "60");
  await press("Save");
  return services;
}

it("expects eggs of 1 March with 60 incubation days to hatch on 30 April", async () => {
  const services = await logEggsOnMarchFirst("2027-03-01");

  expect(screen.getByLabelText("Hatch expected, 6 fertile, 30 Apr, in 60 days")).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual(["2027-04-27", "2027-04-30"]);
});

it("still shows 30 April once it has passed", async () => {
  const services = await logEggsOnMarchFirst("2027-05-03");

  expect(screen.getByText("Expected 30 Apr, 3 days ago")).toBeOnTheScreen();
  expect(listReminderDates(services)).toEqual([]);
});
