import { advanceTime, answerDialog, fillField, openTab, press } from "@test/app-driver";
import { atlas, buildClutch, buildPairing, juno, zeus } from "@test/breeding-builders";
import { launchBreeding, listReminderDates, readBreedingEvents } from "@test/breeding-driver";
import { screen } from "expo-router/testing-library";

const pairing = buildPairing("2026-12-01", { expectedLayDate: "2027-02-02" });
const LAY_REMINDER_DATES = ["2027-01-30", "2027-02-02"];

const getButton = (name) => screen.getByRole("button", { name });

describe("the Breeding tab", () => {
  it("asks for an animal first in an empty collection", async () => {
    await launchBreeding("/breeding", [], []);

    expect(getButton("Add animal")).toBeOnTheScreen();
  });

  it("logs a mating from the empty state and lists it as paired", async () => {
    await launchBreeding("/breeding");
    expect(screen.getByText("No pairings yet")).toBeOnTheScreen();

    await press("Log mating");
    await press(/^Juno/);
    await press("Save");

    expect(getButton("Juno, Paired once, 10 Jan, last paired")).toBeOnTheScreen();
    expect(getButton("Set lay date, Juno")).toBeOnTheScreen();
  });

  it("shows six pairings with two males as one card with two reminders", async () => {
    const pairings = [1, 2, 3, 4, 5, 6].map((day) =>
      buildPairing(`2026-12-0${day}`, {
        partnerAnimalId: day % 2 ? atlas.id : zeus.id,
        expectedLayDate: day > 3 ? "2027-02-02" : undefined,
      }),
    );
    const services = await launchBreeding("/breeding", pairings);

    expect(
      getButton("Juno, Paired 6 times with Atlas and Zeus, 2 Feb, in 23 days"),
    ).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual(LAY_REMINDER_DATES);
  });

  it("follows three clutches from one mating", async () => {
    const services = await launchBreeding("/breeding", [pairing]);
    for (const [layDate, nextDate] of [
      ["2026-12-10", "2026-12-25"],
      ["2026-12-26", "2027-01-12"],
      ["2027-01-09", "2027-01-25"],
    ]) {
      await press("Log eggs, Juno");
      await fillField("Date", layDate);
      await fillField("Fertile", "2");
      await fillField("Next clutch", nextDate);
      await press("Save");
    }

    expect(screen.getAllByLabelText(/^Juno, Paired with Atlas, 2 fertile/)).toHaveLength(3);
    expect(getButton("Juno, Next clutch with Atlas, 25 Jan, in 15 days")).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual(["2027-01-22", "2027-01-25"]);
  });

  it("moves a clutch to the past when its hatch is recorded early from its menu", async () => {
    await launchBreeding("/breeding", [buildClutch("2026-12-20", { incubationDays: 60 })]);
    await press(/Day 21 of 60, Expected hatch 18 Feb, in 39 days$/);
    await press("Record hatch");
    await press("Decrease Hatched");
    await press("Save");

    expect(getButton("Juno, Hatched 10 Jan, 5 of 6, hatched")).toBeOnTheScreen();
    expect(screen.queryByText("Incubating")).toBeNull();
  });
});

describe("No eggs this time", () => {
  const earlierPairing = buildPairing("2026-03-01", { layCancelled: true });

  it("cancels the reminders, and the card is gone after leaving the tab", async () => {
    const services = await launchBreeding("/breeding", [pairing, buildPairing("2026-12-05")]);
    await press("No eggs this time, Juno");
    await openTab("Animals");
    await openTab("Breeding");

    expect(screen.getByText("No pairings yet")).toBeOnTheScreen();
    expect(listReminderDates(services)).toEqual([]);
  });

  it("is undone for the matings that it closed, and no others", async () => {
    const services = await launchBreeding("/breeding", [earlierPairing, pairing]);
    await press("No eggs this time, Juno");
    await advanceTime(500);
    await press("Undo, Juno");

    expect(readBreedingEvents(services)).toEqual([earlierPairing, pairing]);
    expect(listReminderDates(services)).toEqual(LAY_REMINDER_DATES);
  });

  it("replaces the pinned date with an Undo", async () => {
    await launchBreeding(`/animal/${juno.id}`, [pairing]);
    await press(/^Eggs expected/);
    await press("No eggs this time");
    expect(screen.queryByLabelText(/^Eggs expected/)).toBeNull();

    await press("Undo");

    expect(getButton("Eggs expected, Paired with Atlas, 2 Feb, in 23 days")).toBeOnTheScreen();
  });
});

describe("the timeline", () => {
  it("shows the mating on the male without pinning the lay", async () => {
    await launchBreeding(`/animal/${atlas.id}`, [pairing]);

    expect(screen.getByText("Paired with Juno")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Eggs expected/)).toBeNull();
  });

  it("offers each of two clutches that share a hatch date", async () => {
    const clutches = [
      buildClutch("2026-12-01", { incubationDays: 60 }),
      buildClutch("2026-12-11", { incubationDays: 50, fertileCount: 2 }),
    ];
    const services = await launchBreeding(`/animal/${juno.id}`, clutches);
    await press(/^Hatch expected/);
    await press(/^Record hatch 2/);
    await press("Save");

    expect(readBreedingEvents(services).map(({ hatchedCount }) => hatchedCount)).toEqual([
      undefined,
      2,
    ]);
  });
});

describe("a partner that leaves the collection", () => {
  const events = [buildClutch("2026-11-20", { incubationDays: 60 }), pairing];
  const HATCH_REMINDER_DATES = ["2027-01-16", "2027-01-19"];
  const ALL_REMINDER_DATES = [...HATCH_REMINDER_DATES, ...LAY_REMINDER_DATES];

  it.each([
    ["Atlas", atlas, ALL_REMINDER_DATES],
    ["Juno", juno, []],
  ])("keeps the mating when %s is deleted", async (partnerName, animal, reminderDates) => {
    const services = await launchBreeding(`/animal/${animal.id}`, events);
    await press("More");
    await press(/^Delete/);
    await answerDialog(services, "Delete");

    expect(readBreedingEvents(services).at(-1)).toMatchObject({ id: pairing.id, partnerName });
    expect(listReminderDates(services)).toEqual(reminderDates);
  });

  it.each([
    ["Sold", "Juno", juno, HATCH_REMINDER_DATES],
    ["Deceased", "Juno", juno, HATCH_REMINDER_DATES],
    ["Sold", "Atlas", atlas, ALL_REMINDER_DATES],
    ["Deceased", "Atlas", atlas, ALL_REMINDER_DATES],
  ])("updates the reminders when %s is set on %s", async (status, _, animal, reminderDates) => {
    const services = await launchBreeding(`/animal/${animal.id}/edit`, events);
    await press(status, "radio");
    await press("Save");

    expect(listReminderDates(services)).toEqual(reminderDates);
  });
});
