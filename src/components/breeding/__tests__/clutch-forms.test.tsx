import { answerDialog, fillField, press, setSwitch } from "@test/app-driver";
import { buildClutch, buildPairing, juno } from "@test/breeding-builders";
import { launchBreeding, listReminderDates, readBreedingEvents } from "@test/breeding-driver";
import { screen } from "expo-router/testing-library";

import { createStore } from "@/state/store";

const NEW_EGGS_URL = `/animal/${juno.id}/log/eggs`;
const clutch = buildClutch("2026-12-01", { incubationDays: 60, expectedHatchDate: "2027-01-30" });
const hatchedClutch = { ...clutch, actualHatchDate: "2027-01-08", hatchedCount: 5 };

describe("a new egg entry", () => {
  it("needs no mating, and counts a blank as 0", async () => {
    const services = await launchBreeding(NEW_EGGS_URL);
    await press("Increase Fertile");
    await press("Typical: 60", "checkbox");
    expect(screen.getByText("11 Mar")).toBeOnTheScreen();

    await press("Save");

    expect(readBreedingEvents(services)).toMatchObject([
      { fertileCount: 1, infertileCount: 0, incubationDays: 60, expectedHatchDate: "2027-03-11" },
    ]);
    expect(listReminderDates(services)).toEqual(["2027-03-08", "2027-03-11"]);
  });

  it("offers the actual days of her last clutch without filling them in", async () => {
    await launchBreeding(NEW_EGGS_URL, [hatchedClutch]);

    expect(screen.getByRole("checkbox", { name: "Her last clutch: 38" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Days")).toHaveDisplayValue("");
  });

  it("has no hint for an unknown species", async () => {
    await launchBreeding(NEW_EGGS_URL, [], [{ ...juno, species: "Tokay gecko" }]);

    expect(screen.queryByText(/Typical|usually/)).toBeNull();
  });

  it("has no reminder without fertile eggs", async () => {
    const services = await launchBreeding(NEW_EGGS_URL);
    await fillField("Infertile", "3");
    await fillField("Days", "60");
    expect(screen.getByText("No reminder without fertile eggs")).toBeOnTheScreen();

    await press("Save");

    expect(listReminderDates(services)).toEqual([]);
  });

  it("expects the next clutch after the species' typical interval", async () => {
    const services = await launchBreeding(
      NEW_EGGS_URL,
      [],
      [{ ...juno, species: "Leopard gecko" }],
    );
    await fillField("Fertile", "2");
    await press("Typical: 19 days later", "checkbox");
    await press("Save");

    expect(listReminderDates(services)).toEqual(["2027-01-26", "2027-01-29"]);
  });

  it.each([
    ["Infertile", "1.5", "Enter a whole number from 0 to 9999."],
    ["Infertile", "-1", "Enter a whole number from 0 to 9999."],
    ["Days", "731", "Enter a whole number from 1 to 730."],
    ["Time", "10:06", "This is in the future. Choose a time that has passed."],
    ["Next clutch", "2027-01-09", "The next clutch cannot be before this one."],
  ])("refuses %s %s and keeps the draft", async (label, text, message) => {
    await launchBreeding(NEW_EGGS_URL);
    await fillField("Fertile", "6");
    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Fertile")).toHaveDisplayValue("6");
  });

  it("withdraws the count error once an infertile egg is added", async () => {
    await launchBreeding(NEW_EGGS_URL);
    await press("Save");
    await press("Increase Infertile");

    expect(screen.queryByText(/at least one egg/)).toBeNull();
  });
});

describe("an existing egg entry", () => {
  const openClutch = (event, ...otherEvents) =>
    launchBreeding(`/animal/${juno.id}/event/${event.id}`, [event, ...otherEvents]);

  it.each([
    ["Date", "2026-12-05", "2027-02-03", ["2027-01-31", "2027-02-03"]],
    ["Days", "55", "2027-01-25", ["2027-01-22", "2027-01-25"]],
    ["Days", "", undefined, []],
  ])("moves the date and reminders with %s %j", async (label, text, hatchDate, reminderDates) => {
    const services = await openClutch(clutch);
    await fillField(label, text);
    await press("Save");

    expect(readBreedingEvents(services)[0].expectedHatchDate).toBe(hatchDate);
    expect(listReminderDates(services)).toEqual(reminderDates);
  });

  it("keeps its hatch when it is edited", async () => {
    const services = await openClutch(hatchedClutch);
    await fillField("Infertile", "1");
    await press("Save");

    expect(readBreedingEvents(services)).toEqual([{ ...hatchedClutch, infertileCount: 1 }]);
  });

  it("keeps an imported hatch date that has no incubation days", async () => {
    const services = await openClutch({ ...clutch, incubationDays: undefined });
    await press("Save");

    expect(readBreedingEvents(services)).toEqual([clutch]);
  });

  it("keeps a hatch that is recorded while its form is open", async () => {
    const services = await openClutch(clutch);
    await press("Record hatch");
    await press("Save");
    await press("Save");

    expect(readBreedingEvents(services)).toMatchObject([{ hatchedCount: 6 }]);
  });

  it.each([
    ["Fertile", "4", "5 hatched, so at least that many were fertile."],
    ["Date", "2027-01-09", "The eggs cannot be laid after their recorded hatch."],
  ])("refuses %s %s against its hatch", async (label, text, message) => {
    await openClutch(hatchedClutch);
    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("reopens the expected lay when it is deleted", async () => {
    const mating = buildPairing("2026-11-01", { expectedLayDate: "2027-02-20" });
    const services = await openClutch(clutch, mating);
    expect(listReminderDates(services)).toEqual(["2027-01-27", "2027-01-30"]);

    await press("Delete entry");
    await answerDialog(services, "Delete");

    expect(listReminderDates(services)).toEqual(["2027-02-17", "2027-02-20"]);
  });
});

describe("the hatch form", () => {
  const openHatch = (event) => launchBreeding(`/animal/${juno.id}/hatch/${event.id}`, [event]);
  const readHatchlings = (services) => createStore(services).getCollection().animals.slice(3);

  it("closes the clutch with 0 hatched", async () => {
    const services = await openHatch(clutch);
    await fillField("Hatched", "0");
    await press("Save");

    expect(readBreedingEvents(services)).toEqual([
      { ...clutch, actualHatchDate: "2027-01-10", hatchedCount: 0 },
    ]);
    expect(listReminderDates(services)).toEqual([]);
  });

  it("adds numbered hatchlings without a feeding schedule", async () => {
    const services = await openHatch(clutch);
    await fillField("Hatch date", "2027-01-08");
    await fillField("Hatched", "2");
    await setSwitch("Add hatchlings as animals", true);
    await press("Save");

    const sharedFields = { species: "Ball python", birthDate: "2027-01-08", status: "active" };
    expect(readHatchlings(services)).toMatchObject([
      { name: "Juno 2027 #1", ...sharedFields },
      { name: "Juno 2027 #2", ...sharedFields },
    ]);
    expect(listReminderDates(services)).toEqual([]);
  });

  it.each([
    ["Hatched", "7", /More than the clutch's fertile count of 6/],
    ["Hatched", "", "Enter how many hatched, or 0."],
    ["Hatch date", "2026-11-30", "The hatch cannot be before the eggs were laid."],
    ["Hatch date", "2027-01-11", /This is in the future/],
    ["Names start with", "", "Enter a name."],
    ["Names start with", "J".repeat(58), /a name can have at most 60 characters/],
  ])("refuses %s %j", async (label, text, message) => {
    const services = await openHatch(clutch);
    await setSwitch("Add hatchlings as animals", true);
    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readBreedingEvents(services)).toEqual([clutch]);
  });

  it("adds only the hatchlings that it has not added before", async () => {
    const services = await openHatch({ ...hatchedClutch, addedHatchlingCount: 5 });
    await press("Increase Hatched");
    await setSwitch("Add hatchlings as animals", true);
    await press("Save");

    expect(readHatchlings(services)).toHaveLength(1);
    expect(readBreedingEvents(services)).toMatchObject([{ addedHatchlingCount: 6 }]);
  });

  it("edits a hatch without adding animals", async () => {
    const services = await openHatch(hatchedClutch);
    await press("Increase Hatched");
    await press("Save");

    expect(readBreedingEvents(services)).toEqual([{ ...hatchedClutch, hatchedCount: 6 }]);
    expect(readHatchlings(services)).toEqual([]);
  });

  it("reopens the clutch when its hatch is removed", async () => {
    const services = await openHatch(hatchedClutch);
    await press("Remove hatch");
    await answerDialog(services, "Remove");

    expect(readBreedingEvents(services)).toEqual([clutch]);
    expect(listReminderDates(services)).toEqual(["2027-01-27", "2027-01-30"]);
  });

  it("reports an event that is not a clutch as missing", async () => {
    await openHatch(buildPairing("2026-12-01"));

    expect(screen.getByText("Record no longer exists")).toBeOnTheScreen();
  });
});
