import { answerDialog, fillField, press, setSwitch } from "@test/app-driver";
import {
  atlas,
  buildBreeder,
  buildClutch,
  buildPairing,
  juno,
  zeus,
} from "@test/breeding-builders";
import { launchBreeding, listReminderDates, readBreedingEvents } from "@test/breeding-driver";
import { screen } from "expo-router/testing-library";

const openNewMating = (animal, events, animals) =>
  launchBreeding(`/animal/${animal.id}/log/mating`, events, animals);

async function pickPartner(name) {
  await press(/^Partner,/);
  await press(new RegExp(`^${name}`));
}

describe("partner", () => {
  it("gives the lay of a mating logged on the male to the female", async () => {
    const services = await openNewMating(atlas);
    await pickPartner("Juno");
    await fillField("Expected lay date", "2027-03-01");
    expect(screen.getByText("Eggs expected from Juno")).toBeOnTheScreen();

    await press("Save");

    expect(readBreedingEvents(services)).toMatchObject([
      { animalId: atlas.id, partnerAnimalId: juno.id, partnerName: "Juno" },
    ]);
    expect(services.reminders.listPending()).toMatchObject([
      { animalIds: [juno.id], fireAt: "2027-02-26T17:00:00.000Z" },
      { animalIds: [juno.id], fireAt: "2027-03-01T17:00:00.000Z" },
    ]);
  });

  it("stores a typed name", async () => {
    const services = await openNewMating(juno);
    await fillField("Partner's name", " Loan male ");
    await press("Save");

    expect(readBreedingEvents(services)).toMatchObject([{ partnerName: "Loan male" }]);
  });

  it.each([
    ["juno", /cannot be their own partner/],
    ["A".repeat(61), "Use at most 60 characters."],
  ])("refuses the typed name %s", async (name, message) => {
    await openNewMating(juno);
    await fillField("Partner's name", name);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("notes the same sex and another species, and saves", async () => {
    const saffron = buildBreeder({ name: "Saffron", sex: "female", species: "Corn snake" });
    const services = await openNewMating(juno, [], [juno, saffron]);
    await pickPartner("Saffron");
    expect(screen.getByText(/the same sex/)).toBeOnTheScreen();
    expect(screen.getByText(/another species/)).toBeOnTheScreen();

    await press("Save");

    expect(readBreedingEvents(services)).toHaveLength(1);
  });
});

describe("opened from the partner's timeline", () => {
  const mating = buildPairing("2026-12-01", { expectedLayDate: "2027-02-02", note: "Locked" });
  const openMating = () => launchBreeding(`/animal/${atlas.id}/event/${mating.id}`, [mating]);

  it("shows the other animal as partner and saves the same record", async () => {
    const services = await openMating();
    expect(screen.getByRole("button", { name: "Partner, Juno" })).toBeOnTheScreen();

    await press("Save");

    expect(readBreedingEvents(services)).toEqual([mating]);
  });

  it("stays on the viewed animal when the partner changes", async () => {
    const services = await openMating();
    await pickPartner("Zeus");
    await press("Save");

    expect(readBreedingEvents(services)).toMatchObject([
      { id: mating.id, animalId: atlas.id, partnerAnimalId: zeus.id, partnerName: "Zeus" },
    ]);
  });

  it("says that deleting affects both animals", async () => {
    const services = await openMating();
    await press("Delete entry");
    expect(services.dialogs.getOpenDialog().message).toMatch(/both animals/);

    await answerDialog(services, "Delete");

    expect(listReminderDates(services)).toEqual([]);
  });
});

describe("expected lay date", () => {
  const getLayDate = () => screen.getByLabelText("Expected lay date").props.value;

  it("follows the days after the pairing when the pairing date changes", async () => {
    await openNewMating(juno);
    await fillField("Days after", "30");
    expect(getLayDate()).toBe("2027-02-09");

    await fillField("Date", "2027-01-01");

    expect(getLayDate()).toBe("2027-01-31");
  });

  it("counts the species' typical days from an ovulation", async () => {
    await openNewMating(juno);
    expect(screen.getByText(/Ball pythons store sperm/)).toBeOnTheScreen();
    await press("Ovulation", "radio");
    await fillField("Ovulated", "2027-01-05");

    await press("Typical: 48", "checkbox");

    expect(getLayDate()).toBe("2027-02-22");
  });

  it("keeps a date that is picked after counting", async () => {
    await openNewMating(juno);
    await fillField("Days after", "30");
    await fillField("Expected lay date", "2027-03-01");

    await fillField("Date", "2027-01-01");

    expect(getLayDate()).toBe("2027-03-01");
  });

  it("is emptied with the days that produced it", async () => {
    await openNewMating(juno);
    await fillField("Days after", "3");
    await fillField("Days after", "");

    expect(getLayDate()).toBeUndefined();
  });

  it("cannot precede the mating", async () => {
    await openNewMating(juno);
    await fillField("Expected lay date", "2027-01-09");
    await press("Save");

    expect(screen.getByText("The lay date cannot be before the mating.")).toBeOnTheScreen();
  });

  it("says that a logged clutch has closed the mating", async () => {
    await openNewMating(juno, [buildClutch("2027-01-10")]);
    await fillField("Days after", "30");

    expect(screen.getByText("No reminder: a clutch is already logged")).toBeOnTheScreen();
  });

  it("is expected again once No eggs this time is switched off", async () => {
    const mating = buildPairing("2026-12-01", {
      expectedLayDate: "2027-02-02",
      layCancelled: true,
    });
    const services = await launchBreeding(`/animal/${juno.id}/event/${mating.id}`, [mating]);
    await setSwitch("No eggs this time", false);
    await press("Save");

    expect(listReminderDates(services)).toEqual(["2027-01-30", "2027-02-02"]);
  });
});

describe("with a date already expected", () => {
  const events = [buildPairing("2026-12-01", { expectedLayDate: "2027-02-02" })];

  it("shows that date and adds no reminder by default", async () => {
    const services = await openNewMating(juno, events);
    expect(screen.getByText("Juno is already expected to lay on 2 Feb")).toBeOnTheScreen();

    await press("Save");

    expect(listReminderDates(services)).toEqual(["2027-01-30", "2027-02-02"]);
  });

  it.each([
    [false, ["2027-01-30", "2027-02-02", "2027-02-26", "2027-03-01"]],
    [true, ["2027-02-26", "2027-03-01"]],
  ])("saves a second date with Replace set to %s", async (isReplaced, reminderDates) => {
    const services = await openNewMating(juno, events);
    await fillField("Expected lay date", "2027-03-01");
    await setSwitch("Replace 2 Feb", isReplaced);
    await press("Save");

    expect(listReminderDates(services)).toEqual(reminderDates);
  });
});
