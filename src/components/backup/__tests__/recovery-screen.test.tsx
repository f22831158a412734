import { advanceTime, answerDialog, launchApp, openTab, press } from "@test/app-driver";
import { importText, readRecords, readSharedText } from "@test/backup-driver";
import { createFakeServices } from "@test/fakes/fake-services";
import backup from "@test/fixtures/backup-v1.json";
import { screen } from "expo-router/testing-library";

const BACKUP_TEXT = JSON.stringify(backup);
const TRUNCATED_VALUE = '[{"id":"5f0c';
const ANIMAL_ID = backup.animals[0].id;

async function createCorruptServices(...keys: string[]) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = "granted";
  await importText(services, BACKUP_TEXT);
  const originalRecords = readRecords(services);
  for (const key of keys) services.storage.set(key, TRUNCATED_VALUE);
  services.files.setPickedText(BACKUP_TEXT);
  return { services, originalRecords };
}

async function setAside(services) {
  await press(/^Set aside and import a backup/);
  await answerDialog(services, "Set aside");
}

async function importBackup() {
  await press("Import backup");
  await advanceTime(1000);
}

// React reports each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

it("names a truncated value and writes nothing", async () => {
  const { services } = await createCorruptServices("animals");
  const storedValues = new Map(services.storage.values);

  await launchApp(services);
  await press("Try again");

  expect(screen.getByText(/^The saved list of animals is damaged/)).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
  expect(services.photoStorage.files.size).toBe(2);
});

it("exports every stored value as it is", async () => {
  const { services } = await createCorruptServices("animals");
  await launchApp(services);

  await press(/^Export raw data/);

  expect(JSON.parse(readSharedText(services))).toEqual(Object.fromEntries(services.storage.values));
});

it("opens the app when the value loads at another try", async () => {
  const { services } = await createCorruptServices("journal");
  await launchApp(services);
  services.storage.remove("journal");

  await press("Try again");

  expect(screen.getByText("Juno")).toBeOnTheScreen();
});

it("sets nothing aside without confirmation", async () => {
  const { services } = await createCorruptServices("animals");
  await launchApp(services);

  await press(/^Set aside and import a backup/);
  await answerDialog(services, "Cancel");

  expect(services.storage.getString("animals")).toBe(TRUNCATED_VALUE);
});

it("restores the records and reminders from a backup", async () => {
  const { services, originalRecords } = await createCorruptServices("animals");
  await launchApp(services);

  await setAside(services);
  await importBackup();
  await press("Done");

  expect(screen.getByText("Juno")).toBeOnTheScreen();
  expect(readRecords(services)).toEqual(originalRecords);
  expect(services.reminders.listPending()).toMatchObject([{ animalIds: [ANIMAL_ID] }]);
});

it("restores the events of an animal whose history fails to load later", async () => {
  const { services, originalRecords } = await createCorruptServices(`events/${ANIMAL_ID}`);
  await launchApp(services, `/animal/${ANIMAL_ID}`);

  await setAside(services);
  await importBackup();

  expect(screen.getByText("3 imported")).toBeOnTheScreen();
  expect(readRecords(services)).toEqual(originalRecords);
});

it("recovers from a second damaged value that the import meets", async () => {
  const { services, originalRecords } = await createCorruptServices(
    "animals",
    `events/${ANIMAL_ID}`,
  );
  await launchApp(services);
  await setAside(services);
  await importBackup();
  expect(screen.getByText(/^The saved history of one animal is damaged/)).toBeOnTheScreen();

  await setAside(services);
  await importBackup();

  expect(readRecords(services)).toEqual(originalRecords);
});

it.each(["settings", "terrariums", "animals", "events/breeding", "journal"])(
  "opens every tab without a backup after %s is set aside, and still exports the value",
  async (key) => {
    const { services } = await createCorruptServices(key);
    await launchApp(services);
    await setAside(services);

    await press("Continue without a backup");
    for (const tab of ["Feeding", "Breeding", "Terrariums", "Settings"]) await openTab(tab);
    await press(/^Export raw data/);

    expect(Object.values(JSON.parse(readSharedText(services)))).toContain(TRUNCATED_VALUE);
  },
);

it("asks for an update, and offers no setting aside, for a newer schemaVersion", async () => {
  const services = createFakeServices();
  services.storage.set("settings", JSON.stringify({ schemaVersion: 2 }));

  await launchApp(services);

  expect(screen.getByText("Update Mossback")).toBeOnTheScreen();
  expect(screen.queryByText("Set aside and import a backup")).not.toBeOnTheScreen();
});
