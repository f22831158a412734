import {
  advanceTime,
  answerDialog,
  enterForeground,
  fillField,
  launchApp,
  press,
  setSwitch,
} from "@test/app-driver";
import { buildAnimal, buildFeeding, buildMating } from "@test/builders";
import type { FakeServices } from "@test/fakes/fake-services";
import { buildStaggeredAnimals, launchReminders, listPendingIds } from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import type { Reminder } from "@/domain/reminder";
import type { ReminderResponse } from "@/services/reminders";
import { createStore } from "@/state/store";
import type { Transaction } from "@/state/transaction";

const TODAY_ID = "feeding-2027-01-10T18:00";

const juno = buildAnimal();
const pip = buildAnimal({ name: "Pip", feedTime: "19:00" });

/** Returns a phone whose app was closed until the local time `now`, and what it delivered. */
async function deliverWhileClosed(records: Transaction, now = "2027-01-10T19:30") {
  const services = seedServices(records);
  (await launchReminders(services)).stop();
  jest.setSystemTime(new Date(now));
  return { services, delivered: services.reminders.listDelivered() as [Reminder, Reminder] };
}

async function sendResponse(
  services: FakeServices,
  reminder: Reminder,
  action?: ReminderResponse["action"],
) {
  await act(async () => services.reminders.respond(reminder, action));
  await advanceTime();
}

describe("a tap on a notification", () => {
  it("opens the second animal from a cold start, with Home behind it", async () => {
    const { services, delivered } = await deliverWhileClosed({ savedAnimals: [juno, pip] });
    services.reminders.respond(delivered[1]);

    const app = await launchApp(services);
    expect(app.getPathname()).toBe(`/animal/${pip.id}`);

    await press("Back");
    expect(app.getPathname()).toBe("/");
  });

  it("opens its animal over another animal", async () => {
    const { services, delivered } = await deliverWhileClosed({ savedAnimals: [juno, pip] });
    const app = await launchApp(services, `/animal/${juno.id}`);

    await sendResponse(services, delivered[1]);

    expect(app.getPathname()).toBe(`/animal/${pip.id}`);
  });

  it.each([
    ["Home", "/"],
    ["an animal", `/animal/${juno.id}`],
  ])("opens the Feeding tab for several, from %s", async (_, url) => {
    const { services, delivered } = await deliverWhileClosed({
      savedAnimals: [juno, { ...pip, feedTime: "18:00" }],
    });
    const app = await launchApp(services, url);

    await sendResponse(services, delivered[0]);

    expect(app.getPathname()).toBe("/feeding");
    expect(router.canDismiss()).toBe(false);
  });

  it("opens the Breeding tab for several, from a cold start", async () => {
    const savedEvents = [juno, pip].map((mother) =>
      buildMating(mother, { expectedLayDate: "2027-01-13" }),
    );
    const savedAnimals = [juno, pip].map((mother) => ({ ...mother, remindersOn: false }));
    const { services, delivered } = await deliverWhileClosed({ savedAnimals, savedEvents });
    services.reminders.respond(delivered[0]);

    const app = await launchApp(services);

    expect(app.getPathname()).toBe("/breeding");
  });

  it("keeps the draft of an open form", async () => {
    const { services, delivered } = await deliverWhileClosed({
      savedAnimals: [juno, { ...pip, feedTime: "18:00" }],
    });
    await launchApp(services, "/animal/new");
    await fillField("Name", "Basil");

    await sendResponse(services, delivered[0]);
    await answerDialog(services, "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Basil");
  });

  it("schedules the omitted reminders after the overflow notice", async () => {
    const services = seedServices({ savedAnimals: buildStaggeredAnimals(70) });
    await launchApp(services, "/settings");
    jest.setSystemTime(new Date("2027-01-11T13:00:30"));

    await sendResponse(services, services.reminders.listDelivered().at(-1) as Reminder);

    expect(listPendingIds(services)).toHaveLength(9);
  });
});

describe("the buttons of a notification", () => {
  it("logs the last food once from a cold start, and confirms it", async () => {
    const lastFeeding = buildFeeding(juno, {
      occurredAt: "2027-01-03T18:00:00+01:00",
      foodType: "rat",
    });
    const { services, delivered } = await deliverWhileClosed({
      savedAnimals: [juno],
      savedEvents: [lastFeeding],
    });
    services.reminders.respond(delivered[0], "ate");

    await launchApp(services);

    expect(screen.getByText("Juno ate")).toBeOnTheScreen();
    expect(services.device.state.hapticTickCount).toBe(1);
    expect(createStore(services).getCareEvents(juno.id).slice(1)).toMatchObject([
      { refused: false, foodType: "rat" },
    ]);
    expect(listPendingIds(services)).toEqual(["feeding-2027-01-17T18:00"]);
  });

  it("moves the reminder to tomorrow for Refused", async () => {
    const { services, delivered } = await deliverWhileClosed({ savedAnimals: [juno] });
    await launchApp(services);

    await sendResponse(services, delivered[0], "refused");

    expect(screen.getByText("Next feeding: Tomorrow 18:00")).toBeOnTheScreen();
    expect(listPendingIds(services)).toEqual(["feeding-2027-01-11T18:00"]);
  });

  it("logs one event when Ate is tapped twice", async () => {
    const { services, delivered } = await deliverWhileClosed({ savedAnimals: [juno] });
    await launchApp(services);

    await sendResponse(services, delivered[0], "ate");
    await sendResponse(services, delivered[0], "ate");

    expect(createStore(services).getCareEvents(juno.id)).toHaveLength(1);
    expect(screen.getByText("Nothing was logged")).toBeOnTheScreen();
  });

  it("reports a feeding that could not be stored", async () => {
    const { services, delivered } = await deliverWhileClosed({ savedAnimals: [juno] });
    await launchApp(services);
    services.storage.failAfterWrites(0);

    await sendResponse(services, delivered[0], "ate");

    expect(screen.getByText("That could not be saved")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("shows no banner before the first reminder needs the permission", async () => {
    const services = seedServices();
    services.permissions.statuses.notifications = "undetermined";

    await launchApp(services);

    expect(screen.queryByText("Reminders are off")).toBeNull();
  });

  it("leads to the system settings while denied, and schedules on return", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.permissions.statuses.notifications = "denied";
    await launchApp(services);
    expect(screen.getByText("Reminders are off")).toBeOnTheScreen();

    await press("Open Settings");
    expect(services.device.state.settingsOpenCount).toBe(1);
    services.permissions.statuses.notifications = "granted";
    await enterForeground(services);

    expect(screen.queryByText("Reminders are off")).toBeNull();
    expect(listPendingIds(services)).toEqual([TODAY_ID]);
  });

  it("offers the system prompt while it has not been answered", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.permissions.statuses.notifications = "undetermined";
    await launchApp(services);

    await press("Turn on");

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
  });

  it("offers a retry after a failure", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.reminders.state.shouldFail = ({ method }) => method === "schedule";
    await launchApp(services);
    expect(screen.getByText("Some reminders could not be set")).toBeOnTheScreen();
    services.reminders.state.shouldFail = () => false;

    await press("Try again");

    expect(screen.queryByText("Some reminders could not be set")).toBeNull();
    expect(listPendingIds(services)).toEqual([TODAY_ID]);
  });
});

describe("Settings", () => {
  const breedingRecords = {
    savedAnimals: [{ ...juno, remindersOn: false }],
    savedEvents: [buildMating(juno, { expectedLayDate: "2027-01-12" })],
  };

  it("shows the next reminder, and the one after it once it has fired", async () => {
    const services = seedServices({ savedAnimals: [juno, pip] });
    jest.setSystemTime(new Date("2027-01-10T17:59:30"));
    await launchApp(services, "/settings");
    expect(screen.getByText("Time to feed Juno")).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText("Time to feed Pip")).toBeOnTheScreen();
    expect(screen.getByText("Today 19:00")).toBeOnTheScreen();
  });

  it("still schedules without exact alarms, and says that reminders may be late", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.reminders.state.exactAlarmStatus = "denied";

    await launchApp(services, "/settings");

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
    expect(screen.getByText("Reminders may be up to an hour late.")).toBeOnTheScreen();
  });

  it("schedules again once exact alarms are allowed", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.reminders.state.exactAlarmStatus = "denied";
    await launchApp(services, "/settings");
    services.reminders.calls.length = 0;

    await press("Allow exact alarms");

    expect(services.reminders.calls).toContainEqual({ method: "schedule", id: TODAY_ID });
    expect(screen.queryByText("Reminders may be up to an hour late.")).toBeNull();
  });

  it("omits exact alarms on a phone without that permission", async () => {
    const services = seedServices();
    services.reminders.state.exactAlarmStatus = "notRequired";

    await launchApp(services, "/settings");

    expect(screen.queryByText("Exact alarms")).toBeNull();
  });

  it("cancels breeding reminders with their switch", async () => {
    const services = seedServices(breedingRecords);
    await launchApp(services, "/settings");
    expect(listPendingIds(services)).toHaveLength(1);

    await setSwitch("Breeding reminders", false);

    expect(listPendingIds(services)).toEqual([]);
  });

  it("moves breeding reminders with the default feeding time", async () => {
    const services = seedServices(breedingRecords);
    await launchApp(services, "/settings");

    await fillField("Default feeding time", "07:30");

    expect(listPendingIds(services)).toEqual(["breeding-2027-01-12T07:30"]);
  });

  it("asks for permission and delivers a test reminder", async () => {
    const services = seedServices();
    services.permissions.statuses.notifications = "undetermined";
    await launchApp(services, "/settings");

    await press("Send a test reminder");
    await advanceTime(5000);

    expect(services.reminders.listDelivered()).toMatchObject([{ title: "Reminders are working" }]);
  });

  it("says why a test reminder cannot be sent", async () => {
    const services = seedServices();
    services.permissions.statuses.notifications = "denied";
    await launchApp(services, "/settings");

    await press("Send a test reminder");

    expect(screen.getByText("Reminders are off")).toBeOnTheScreen();
    expect(listPendingIds(services)).toEqual([]);
  });
});
