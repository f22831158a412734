import { answerDialog, fillField, launchApp, press } from "@test/app-driver";
import { buildTerrarium } from "@test/builders";
import { listReminderTimes, loadAnimals, loadCareEvents, seedAnimal } from "@test/feeding-driver";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

import { DEFAULT_SETTINGS } from "@/domain/settings";

async function startNewAnimal(services = seedServices(), url = "/animal/new") {
  const app = await launchApp(services, url);
  await fillField("Name", "Juno");
  return { app, services };
}

describe("a new animal", () => {
  it("stores every field", async () => {
    const terrarium = buildTerrarium();
    const { services } = await startNewAnimal(seedServices({ savedTerrariums: [terrarium] }));

    await fillField("Species", "regius");
    await press("Ball python");
    await press("Female", "radio");
    await fillField("Born or hatched", "2026-01-01");
    await press("Terrarium, None");
    await press("Rack A");
    await press("14 days", "checkbox");
    await fillField("Feeding time", "20:30");
    await press("Save");

    expect(loadAnimals(services)).toMatchObject([
      {
        name: "Juno",
        species: "Ball python",
        sex: "female",
        birthDate: "2026-01-01",
        terrariumId: terrarium.id,
        status: "active",
        feedIntervalDays: 14,
        feedTime: "20:30",
        remindersOn: true,
      },
    ]);
  });

  it("replaces the form with the detail screen", async () => {
    const { app, services } = await startNewAnimal();

    await press("Save");
    expect(app.getPathname()).toBe(`/animal/${loadAnimals(services)[0]?.id}`);

    await press("Back");
    expect(app.getPathname()).toBe("/");
  });

  it("preselects the terrarium of the link", async () => {
    const terrarium = buildTerrarium();
    const services = seedServices({ savedTerrariums: [terrarium] });

    await launchApp(services, `/animal/new?terrariumId=${terrarium.id}`);

    expect(screen.getByRole("button", { name: "Terrarium, Rack A" })).toBeOnTheScreen();
  });

  it("ignores a terrarium of the link that does not exist", async () => {
    const url = `/animal/new?terrariumId=${buildTerrarium().id}`;
    const { services } = await startNewAnimal(seedServices(), url);

    await press("Save");

    expect(loadAnimals(services)[0]).not.toHaveProperty("terrariumId");
  });

  it("starts with the default feeding time", async () => {
    const settings = { ...DEFAULT_SETTINGS, onboardingDone: true, defaultFeedTime: "09:00" };
    await startNewAnimal(seedServices({ settings }));

    await fillField("Feed every", "7");

    expect(screen.getByText("Next feeding: Mon 11 Jan, 09:00")).toBeOnTheScreen();
  });

  it("is due on 14 Jan when it was last fed on 7 Jan", async () => {
    const { services } = await startNewAnimal();

    await fillField("Feed every", "7");
    await fillField("Last fed", "2027-01-07");
    expect(screen.getByText("Next feeding: Thu 14 Jan, 18:00")).toBeOnTheScreen();
    await press("Save");

    expect(loadCareEvents(services)).toMatchObject([{ occurredAt: "2027-01-07T00:00:00+01:00" }]);
    expect(listReminderTimes(services)).toEqual(["2027-01-14T17:00:00.000Z"]);
  });

  it("is 9 days overdue on 10 Jan when it was created on 1 Jan and never fed", async () => {
    jest.setSystemTime(new Date("2027-01-01T09:00:00"));
    const { services } = await startNewAnimal();
    await fillField("Feed every", "7");
    await press("Save");
    await screen.unmount();

    jest.setSystemTime(new Date("2027-01-10T10:00:00"));
    await launchApp(services, "/feeding");

    expect(screen.getByText("9 days overdue")).toBeOnTheScreen();
    expect(loadAnimals(services)).toMatchObject([{ nextFeedAt: "2027-01-01T17:00:00.000Z" }]);
  });

  it("disables Reminders on, with the reason, until there is an interval", async () => {
    await startNewAnimal();
    expect(screen.getByLabelText("Reminders on")).toBeDisabled();
    expect(screen.getByText("Enter how often to feed first.")).toBeOnTheScreen();

    await fillField("Feed every", "7");

    expect(screen.getByLabelText("Reminders on")).toBeEnabled();
  });
});

describe("an invalid or unsaved draft", () => {
  it.each([
    { label: "Name", text: "  ", message: "Enter a name." },
    { label: "Name", text: "n".repeat(61), message: "Use at most 60 characters." },
    { label: "Species", text: "s".repeat(201), message: "Use at most 200 characters." },
    { label: "Feed every", text: "0", message: "Enter a whole number from 1 to 365." },
    { label: "Feed every", text: "366", message: "Enter a whole number from 1 to 365." },
    { label: "Born or hatched", text: "2027-01-11", message: /This is in the future/ },
    { label: "Last fed", text: "2027-01-11", message: /This is in the future/ },
  ])("refuses $label with $message", async ({ label, text, message }) => {
    const { services } = await startNewAnimal();

    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text, { normalizer: String });
    expect(loadAnimals(services)).toEqual([]);
  });

  it("keeps the draft after Keep editing", async () => {
    const { services } = await startNewAnimal();

    await press("Close");
    await answerDialog(services, "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Juno");
  });

  it("closes without saving after Discard", async () => {
    const { app, services } = await startNewAnimal();

    await press("Close");
    await answerDialog(services, "Discard");

    expect(app.getPathname()).toBe("/");
    expect(loadAnimals(services)).toEqual([]);
  });

  it("keeps the draft after a failed save, and saves it on the next attempt", async () => {
    const { services } = await startNewAnimal();
    services.storage.failAfterWrites(0);
    await press("Save");
    expect(screen.getByText(/This could not be saved/)).toBeOnTheScreen();

    services.storage.failAfterWrites(Infinity);
    await press("Save");

    expect(loadAnimals(services)).toMatchObject([{ name: "Juno" }]);
  });
});

describe("an edit", () => {
  it("goes back to the detail screen, which shows the change", async () => {
    const { services, animalUrl } = seedAnimal();
    await launchApp(services, animalUrl);

    await press("Edit");
    await fillField("Name", "Hera");
    await press("Save");

    expect(screen.getByRole("heading", { name: "Hera" })).toBeOnTheScreen();
  });

  it("offers no Last fed field", async () => {
    const { services, animalUrl } = seedAnimal();

    await launchApp(services, `${animalUrl}/edit`);

    expect(screen.queryByLabelText("Last fed")).not.toBeOnTheScreen();
  });

  it("moves the reminder when the interval changes", async () => {
    const { services, animalUrl } = seedAnimal({}, { occurredAt: "2027-01-10T09:00:00+01:00" });
    await launchApp(services, `${animalUrl}/edit`);

    await fillField("Feed every", "10");
    await press("Save");

    expect(listReminderTimes(services)).toEqual(["2027-01-20T17:00:00.000Z"]);
  });

  it("cancels the reminder of an animal that is sold", async () => {
    const { services, animalUrl } = seedAnimal();
    await launchApp(services, `${animalUrl}/edit`);

    await press("Sold", "radio");
    await press("Save");

    expect(listReminderTimes(services)).toEqual([]);
  });
});
