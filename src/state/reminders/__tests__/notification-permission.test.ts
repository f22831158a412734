import { buildAnimal } from "@test/builders";
import { launchReminders, listPendingIds } from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";

const TODAY_ID = "feeding-2027-01-10T18:00";

const juno = buildAnimal();

async function launchBeforePrompt(records?: Parameters<typeof seedServices>[0]) {
  const services = seedServices(records);
  services.permissions.statuses.notifications = "undetermined";
  return { services, app: await launchReminders(services) };
}

it("does not prompt at launch or on foreground", async () => {
  const { services, app } = await launchBeforePrompt({ savedAnimals: [juno] });

  await app.enterForeground();

  expect(services.permissions.prompts).toEqual([]);
});

it("does not prompt for an animal without a schedule", async () => {
  const { services, app } = await launchBeforePrompt();

  await app.commit({ savedAnimals: [buildAnimal({ feedIntervalDays: undefined })] });

  expect(services.permissions.prompts).toEqual([]);
});

it("prompts on the save that gives the plan its first reminder", async () => {
  const { services, app } = await launchBeforePrompt();

  await app.commit({ savedAnimals: [juno] });

  expect(services.permissions.prompts).toEqual(["notifications"]);
  expect(listPendingIds(services)).toEqual([TODAY_ID]);
});

it("prompts on rebuildAll", async () => {
  const { services, app } = await launchBeforePrompt({ savedAnimals: [juno] });

  await app.synchronizer.rebuildAll();

  expect(listPendingIds(services)).toEqual([TODAY_ID]);
});

it("skips scheduling without an error when the permission is denied", async () => {
  const { services, app } = await launchBeforePrompt();
  services.permissions.promptAnswer = "denied";

  await app.commit({ savedAnimals: [juno] });

  expect(listPendingIds(services)).toEqual([]);
  expect(app.store.getCollection().animals[0]?.notificationId).toBeUndefined();
  expect(services.logger.entries).toEqual([]);
});
