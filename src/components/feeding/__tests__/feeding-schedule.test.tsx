import { answerDialog, fillField, launchApp, press } from "@test/app-driver";
import type { FakeServices } from "@test/fakes/fake-services";
import { listReminderTimes, loadAnimals, seedAnimal } from "@test/feeding-driver";
import { screen } from "expo-router/testing-library";

import { ANIMALS_KEY } from "@/state/storage/storage-keys";

const FED_TODAY = { occurredAt: "2027-01-10T09:00:00+01:00" };

async function relaunchApp(services: FakeServices, url: string, now?: string) {
  await screen.unmount();
  if (now) jest.setSystemTime(new Date(now));
  await launchApp(services, url);
}

async function logFeeding(outcome: "Ate" | "Refused" = "Ate") {
  await press("Log feeding");
  await press(outcome, "radio");
  await press("Save");
}

async function pauseFeeding(date: string) {
  await press("More");
  await press("Pause feeding");
  await fillField("Pause until", date);
  await press("Save");
}

it("keeps a refusal's due date through a rename and a relaunch, until it is deleted", async () => {
  const { services, animalUrl } = seedAnimal({}, FED_TODAY);
  await launchApp(services, animalUrl);
  await logFeeding("Refused");
  await press("Edit");
  await fillField("Name", "Hera");
  await press("Save");

  await relaunchApp(services, animalUrl);
  expect(listReminderTimes(services)).toEqual(["2027-01-11T17:00:00.000Z"]);

  await press(/^Refused/);
  await press("Delete entry");
  await answerDialog(services, "Delete");
  expect(listReminderTimes(services)).toEqual(["2027-01-17T17:00:00.000Z"]);
});

it("stays due on 17 Jan after a feeding backdated to 2 Jan", async () => {
  const { services, animalUrl } = seedAnimal({}, FED_TODAY);
  await launchApp(services, `${animalUrl}/log/feeding`);

  await fillField("Date", "2027-01-02");
  await press("Save");

  expect(screen.getByText("17 Jan 18:00")).toBeOnTheScreen();
  expect(listReminderTimes(services)).toEqual(["2027-01-17T17:00:00.000Z"]);
});

describe("across time zones", () => {
  it.each([
    {
      rule: "keeps 18:00 local time when daylight saving starts",
      fedOn: "2027-03-21",
      schedule: { feedIntervalDays: 7, feedTime: "18:00" },
      expected: "2027-03-28T16:00:00.000Z",
    },
    {
      rule: "moves a time that daylight saving skips from 02:30 to 03:30",
      fedOn: "2027-03-27",
      schedule: { feedIntervalDays: 1, feedTime: "02:30" },
      expected: "2027-03-28T01:30:00.000Z",
    },
    {
      rule: "schedules the first occurrence of a time that daylight saving repeats",
      fedOn: "2027-10-30",
      schedule: { feedIntervalDays: 1, feedTime: "02:30" },
      expected: "2027-10-31T00:30:00.000Z",
    },
  ])("$rule", async ({ fedOn, schedule, expected }) => {
    jest.setSystemTime(new Date(`${fedOn}T10:00:00`));
    const { services, animalUrl } = seedAnimal(schedule);
    await launchApp(services, animalUrl);

    await logFeeding();

    expect(listReminderTimes(services)).toEqual([expected]);
  });

  it("is due on 17 Jan at 18:00 in Berlin after a feeding on 10 Jan in New York", async () => {
    jest.setSystemTime(new Date("2027-01-11T15:00:00"));
    const { services } = seedAnimal({}, { occurredAt: "2027-01-10T21:00:00-05:00" });
    const animalsInNewYork = loadAnimals(services).map((animal) => ({
      ...animal,
      nextFeedAt: "2027-01-17T23:00:00.000Z",
    }));
    services.storage.set(ANIMALS_KEY, JSON.stringify(animalsInNewYork));

    await launchApp(services);

    expect(screen.getByText("Sun 18:00")).toBeOnTheScreen();
    expect(listReminderTimes(services)).toEqual(["2027-01-17T17:00:00.000Z"]);
  });
});

describe("with a pause until 1 Mar", () => {
  it("is not overdue on 1 Feb and has one notification on 1 Mar", async () => {
    const { services, animalUrl } = seedAnimal();
    await launchApp(services, animalUrl);
    await pauseFeeding("2027-03-01");

    await relaunchApp(services, "/feeding", "2027-02-01T20:00:00");

    expect(screen.getByText("Paused until 1 Mar")).toBeOnTheScreen();
    expect(screen.queryByText(/overdue/i)).not.toBeOnTheScreen();
    expect(listReminderTimes(services)).toEqual(["2027-03-01T17:00:00.000Z"]);
  });

  it("keeps a pause that was set after a feeding on the same day", async () => {
    const { services, animalUrl } = seedAnimal();
    await launchApp(services, animalUrl);
    await logFeeding();
    await pauseFeeding("2027-03-01");

    await relaunchApp(services, "/");

    expect(screen.getByText("Paused until 1 Mar")).toBeOnTheScreen();
  });

  it("is due on 8 Feb after a feeding on 1 Feb", async () => {
    jest.setSystemTime(new Date("2027-02-01T10:00:00"));
    const { services, animalUrl } = seedAnimal({ pausedUntil: "2027-03-01" });
    await launchApp(services, animalUrl);
    await logFeeding();

    await relaunchApp(services, "/", "2027-02-02T10:00:00");

    expect(listReminderTimes(services)).toEqual(["2027-02-08T17:00:00.000Z"]);
  });
});
