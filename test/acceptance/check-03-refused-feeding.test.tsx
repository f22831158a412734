import { launchApp, press } from "../app-driver";
import { listReminderTimes, loadAnimals, seedAnimal } from "../feeding-driver";

it("keeps lastFedAt and moves the reminder to tomorrow after a refusal", async () => {
  const lastFedAt = "2027-01-10T10:00:00+01:00";
  const { services, animalUrl } = seedAnimal({}, { occurredAt: lastFedAt });
  await launchApp(services, animalUrl);

  await press("Log feeding");
  await press("Refused", "radio");
  await press("Save");

  expect(loadAnimals(services)).toMatchObject([{ lastFedAt }]);
  expect(listReminderTimes(services)).toEqual(["2027-01-11T17:00:00.000Z"]);
});
