import {
  advanceTime,
  enterForeground,
  fillField,
  launchApp,
  openTab,
  press,
} from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { listReminderTimes, loadAnimals, loadCareEvents, seedAnimal } from "@test/feeding-driver";
import { seedServices } from "@test/seed-services";
import { act, fireEvent, screen } from "expo-router/testing-library";

import type { Animal } from "@/domain/animal";

const RAT = { occurredAt: "2027-01-03T18:00:00+01:00", foodType: "rat", quantity: 1 };

async function openWithAnimal(...parameters: Parameters<typeof seedAnimal>) {
  const { services } = seedAnimal(...parameters);
  await launchApp(services, "/feeding");
  return services;
}

/** Each animal is due today unless its fields say otherwise. */
async function openWithAnimals(...animals: Partial<Animal>[]) {
  const services = seedServices({ savedAnimals: animals.map((fields) => buildAnimal(fields)) });
  await launchApp(services, "/feeding");
  return services;
}

function createTubs(count: number) {
  return Array.from({ length: count }, (_, index) => ({ name: `Tub ${index + 1}` }));
}

/** Presses a button and waits until the button that replaces it is enabled. */
async function pressAndWait(name: string) {
  await press(name);
  await advanceTime(500);
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

describe("the list", () => {
  it("offers to add an animal when there is none", async () => {
    await openWithAnimals();

    await press("Add animal");

    expect(screen.getByRole("heading", { name: "New animal" })).toBeOnTheScreen();
  });

  it("leads to the animals when none has a schedule", async () => {
    await openWithAnimals({ feedIntervalDays: undefined });

    await press("Choose an animal");

    expect(screen.getByRole("heading", { name: "Animals" })).toBeOnTheScreen();
  });

  it("names the next animal when nothing is due", async () => {
    await openWithAnimals({ name: "Basil", firstFeedDate: "2027-01-11" });

    expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
    expect(screen.getByText("Next is Basil, tomorrow")).toBeOnTheScreen();
  });

  it("moves an animal to Overdue while the screen is open", async () => {
    await openWithAnimals({ feedTime: "10:01" });
    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByRole("heading", { name: "Overdue" })).toBeOnTheScreen();
    expect(screen.getByText("Since 10:01")).toBeOnTheScreen();
  });

  it("shows a run of refusals", async () => {
    const refusal = { occurredAt: "2027-01-09T18:00:00+01:00", refused: true };
    await openWithAnimal({}, RAT, refusal, refusal);

    expect(getButton(/^Juno, .*Last ate 7 days ago, refused 2 times$/)).toBeOnTheScreen();
  });

  it("reads no events", async () => {
    const { services } = seedAnimal({}, RAT);
    services.storage.readKeys.length = 0;

    await launchApp(services, "/feeding");

    expect(getButton("Juno, 1 rat, 18:00")).toBeOnTheScreen();
    expect(services.storage.readKeys.filter((key) => /^events\/(?!breeding)/.test(key))).toEqual(
      [],
    );
  });
});

describe("a due row", () => {
  it("logs the last food with Ate", async () => {
    const services = await openWithAnimal({}, RAT);

    await press("Ate, Juno");

    expect(getButton("Juno, Ate 1 rat, Next: 17 Jan 18:00")).toBeOnTheScreen();
    expect(screen.getByText("All done for today")).toBeOnTheScreen();
    expect(services.device.state.hapticTickCount).toBe(1);
  });

  it("tries again tomorrow after Refused", async () => {
    await openWithAnimal({}, RAT);

    await press("Refused, Juno");

    expect(getButton("Juno, Refused, Next: Tomorrow 18:00")).toBeOnTheScreen();
  });

  it("logs one event when Ate is tapped twice before the row changes", async () => {
    const services = await openWithAnimal();
    const button = getButton("Ate, Juno");

    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    expect(loadCareEvents(services)).toHaveLength(1);
  });

  it("keeps the event when the second tap of a double tap lands on Undo", async () => {
    const services = await openWithAnimal();

    await press("Ate, Juno");
    await press("Undo, Juno");

    expect(loadCareEvents(services)).toHaveLength(1);
  });

  it("removes the feeding and restores the reminder with Undo", async () => {
    const services = await openWithAnimal({}, RAT);
    await pressAndWait("Ate, Juno");

    await press("Undo, Juno");

    expect(loadCareEvents(services)).toMatchObject([RAT]);
    expect(listReminderTimes(services)).toEqual(["2027-01-10T17:00:00.000Z"]);
  });

  it("stays due and shows the failure when the feeding cannot be stored", async () => {
    const services = await openWithAnimal();
    services.storage.failAfterWrites(0);

    await press("Ate, Juno");

    expect(screen.getByText("That could not be saved")).toBeOnTheScreen();
    expect(getButton("Ate, Juno")).toBeOnTheScreen();
  });

  it("opens the full form, and offers Undo after it is saved", async () => {
    await openWithAnimal({}, RAT);

    await press(/^Juno/);
    await fillField("Food", "quail");
    await press("Save");

    expect(screen.getByText("Ate 1 quail")).toBeOnTheScreen();
    expect(getButton("Undo, Juno")).toBeOnTheScreen();
  });
});

describe("a logged row", () => {
  it("opens its feeding for editing", async () => {
    const services = await openWithAnimal({}, RAT);
    await pressAndWait("Ate, Juno");

    await press(/^Juno/);
    await fillField("Quantity eaten", "2");
    await press("Save");

    expect(screen.getByText("Ate 2 rat")).toBeOnTheScreen();
    expect(loadCareEvents(services)).toHaveLength(2);
  });

  it("moves to Coming up once the keeper has left the tab", async () => {
    await openWithAnimal();
    await press("Ate, Juno");
    expect(screen.queryByRole("heading", { name: "Coming up" })).not.toBeOnTheScreen();

    await openTab("Animals");
    await openTab("Feeding");

    expect(screen.getByRole("heading", { name: "Coming up" })).toBeOnTheScreen();
  });

  it("loses its Undo when the app returns on a later day", async () => {
    const services = await openWithAnimal();
    await press("Ate, Juno");

    await enterForeground(services, "2027-01-12T10:00:00");

    expect(screen.queryByRole("button", { name: "Undo, Juno" })).not.toBeOnTheScreen();
  });
});

describe("Mark the rest as eaten", () => {
  it("logs 23 of 25 due animals after 2 refusals, and leaves 2 notifications", async () => {
    const services = await openWithAnimals(...createTubs(25));

    await press("Refused, Tub 1");
    await press("Refused, Tub 2");
    await press("Mark the rest as eaten");

    const dueDates = loadAnimals(services).map(({ nextFeedDate }) => nextFeedDate);
    expect(loadCareEvents(services)).toHaveLength(25);
    expect(dueDates).toEqual([...Array(2).fill("2027-01-11"), ...Array(23).fill("2027-01-17")]);
    expect(listReminderTimes(services)).toEqual([
      "2027-01-11T17:00:00.000Z",
      "2027-01-17T17:00:00.000Z",
    ]);
  });

  it("has one Undo, which keeps the feedings that were logged one by one", async () => {
    const services = await openWithAnimals(...createTubs(3));
    await press("Refused, Tub 1");
    await pressAndWait("Mark the rest as eaten");

    await press("Undo 2 marked as eaten");

    expect(screen.getByText("2 left today")).toBeOnTheScreen();
    expect(loadCareEvents(services)).toMatchObject([{ refused: true }]);
  });
});
