import { answerDialog, fillField, launchApp, press } from "@test/app-driver";
import { listReminderTimes, loadAnimals, loadCareEvents, seedAnimal } from "@test/feeding-driver";
import { screen } from "expo-router/testing-library";

const MOUSE = { occurredAt: "2026-12-27T18:00:00+01:00", foodType: "mouse", quantity: 2 };
const RAT = { occurredAt: "2027-01-03T18:00:00+01:00", foodType: "rat", quantity: 1 };

async function openNewFeeding(...parameters: Parameters<typeof seedAnimal>) {
  const { services, animalUrl } = seedAnimal(...parameters);
  await launchApp(services, `${animalUrl}/log/feeding`);
  return services;
}

describe("a new feeding", () => {
  it("starts from the last food and quantity", async () => {
    await openNewFeeding({}, MOUSE, RAT);

    expect(screen.getByLabelText("Food")).toHaveDisplayValue("rat");
    expect(screen.getByLabelText("Quantity eaten")).toHaveDisplayValue("1");
  });

  it("stores a suggested food with its quantity, unit and note", async () => {
    const services = await openNewFeeding({}, MOUSE, RAT);

    await press("mouse");
    await fillField("Quantity eaten", "12,5");
    await press("Grams", "radio");
    await fillField("Note", "Struck at once");
    await press("Save");

    expect(loadCareEvents(services).at(-1)).toMatchObject({
      refused: false,
      foodType: "mouse",
      quantity: 12.5,
      quantityUnit: "g",
      note: "Struck at once",
    });
  });

  it("plays a haptic tick", async () => {
    const services = await openNewFeeding();

    await press("Save");

    expect(services.device.state.hapticTickCount).toBe(1);
  });

  it("shows the next feeding that the draft results in", async () => {
    await openNewFeeding({}, RAT);
    expect(screen.getByText("Next feeding: Sun 17 Jan, 18:00")).toBeOnTheScreen();

    await press("Refused", "radio");

    expect(screen.getByText("Next feeding: Mon 11 Jan, 18:00")).toBeOnTheScreen();
  });

  it("refuses a time more than 5 minutes ahead", async () => {
    const services = await openNewFeeding();

    await fillField("Time", "10:06");
    await press("Save");

    expect(screen.getByText(/This is in the future/)).toBeOnTheScreen();
    expect(loadCareEvents(services)).toEqual([]);
  });

  it("refuses a quantity that is not a number above 0", async () => {
    await openNewFeeding();

    await fillField("Quantity eaten", "0");
    await press("Save");

    expect(screen.getByText("Enter a number above 0.")).toBeOnTheScreen();
  });

  it("keeps the draft after a failed save", async () => {
    const services = await openNewFeeding();
    await fillField("Food", "quail");
    services.storage.failAfterWrites(0);

    await press("Save");

    expect(screen.getByText(/This could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Food")).toHaveDisplayValue("quail");
  });
});

describe("a refusal", () => {
  it("neither validates nor stores the hidden quantity", async () => {
    const services = await openNewFeeding();
    await fillField("Quantity eaten", "many");

    await press("Refused", "radio");
    expect(screen.queryByLabelText("Quantity eaten")).not.toBeOnTheScreen();
    await press("Save");

    expect(loadCareEvents(services)).toMatchObject([{ refused: true }]);
    expect(loadCareEvents(services)[0]).not.toHaveProperty("quantity");
  });

  it("can try again after the usual interval", async () => {
    const services = await openNewFeeding({}, RAT);

    await press("Refused", "radio");
    await press("In 7 days", "radio");
    await press("Save");

    expect(listReminderTimes(services)).toEqual(["2027-01-17T17:00:00.000Z"]);
  });

  it("reuses the last choice during a run of refusals", async () => {
    await openNewFeeding({}, MOUSE, { ...RAT, refused: true, retryDays: 7 });

    await press("Refused", "radio");

    expect(screen.getByRole("radio", { name: "In 7 days" })).toBeChecked();
  });
});

describe("an existing feeding", () => {
  async function openNewestFeeding(...parameters: Parameters<typeof seedAnimal>) {
    const { services, events, animalUrl } = seedAnimal(...parameters);
    await launchApp(services, `${animalUrl}/event/${events.at(-1)?.id}`);
    return services;
  }

  it("moves the due date when its date is edited", async () => {
    const services = await openNewestFeeding({}, MOUSE, RAT);

    await fillField("Date", "2027-01-05");
    expect(screen.getByText("Next feeding: Tue 12 Jan, 18:00")).toBeOnTheScreen();
    await press("Save");

    expect(loadCareEvents(services)).toHaveLength(2);
    expect(listReminderTimes(services)).toEqual(["2027-01-12T17:00:00.000Z"]);
  });

  it("keeps its retry choice after the interval has changed", async () => {
    const services = await openNewestFeeding({}, { ...RAT, refused: true, retryDays: 14 });

    await fillField("Note", "In shed");
    await press("Save");

    expect(loadCareEvents(services)).toMatchObject([{ note: "In shed", retryDays: 14 }]);
  });

  it("restores the previous lastFedAt when it is deleted", async () => {
    const services = await openNewestFeeding({}, MOUSE, RAT);

    await press("Delete entry");
    await answerDialog(services, "Delete");

    expect(loadAnimals(services)).toMatchObject([{ lastFedAt: MOUSE.occurredAt }]);
  });

  it("remains when its deletion is cancelled", async () => {
    const services = await openNewestFeeding({}, RAT);

    await press("Delete entry");
    await answerDialog(services, "Cancel");

    expect(loadCareEvents(services)).toHaveLength(1);
  });
});

describe("the pause form", () => {
  async function openPause(...parameters: Parameters<typeof seedAnimal>) {
    const { services, animalUrl } = seedAnimal(...parameters);
    await launchApp(services, `${animalUrl}/pause`);
    return services;
  }

  it("pauses until the date of a quick choice", async () => {
    const services = await openPause();

    await press("6 weeks", "checkbox");
    expect(screen.getByText("Next feeding: Sun 21 Feb, 18:00")).toBeOnTheScreen();
    await press("Save");

    expect(loadAnimals(services)).toMatchObject([{ pausedUntil: "2027-02-21" }]);
  });

  it("starts from the current pause", async () => {
    await openPause({ pausedUntil: "2027-03-01" });

    expect(screen.getByLabelText("Pause until")).toHaveDisplayValue("2027-03-01");
  });

  it("refuses today's date", async () => {
    await openPause();

    await fillField("Pause until", "2027-01-10");
    await press("Save");

    expect(screen.getByText("Choose tomorrow or a later date.")).toBeOnTheScreen();
  });
});
