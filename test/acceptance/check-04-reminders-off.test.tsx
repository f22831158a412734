import { launchApp, press, setSwitch } from "../app-driver";
import { listReminderTimes, seedAnimal } from "../feeding-driver";

it("cancels the pending notification when Reminders on is turned off", async () => {
  const { services, animalUrl } = seedAnimal();
  await launchApp(services, animalUrl);
  expect(listReminderTimes(services)).toHaveLength(1);

  await press("Edit");
  await setSwitch("Reminders on", false);
  await press("Save");

  expect(listReminderTimes(services)).toEqual([]);
});
