import { buildAnimal, buildWeight } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { createFormatter } from "@/i18n/formatter";

import { logDueFeedings, setFeedingPause } from "../commands/feeding-commands";
import { createStore } from "../store";
import { startWidgetSynchronizer } from "../widget-synchronizer";

const mango = buildAnimal({ name: "Mango", firstFeedDate: "2027-01-10" });
const indigo = buildAnimal({ name: "Indigo", firstFeedDate: "2027-01-11" });
const basil = buildAnimal({ name: "Basil", firstFeedDate: "2027-01-12" });

function startSynchronizer(services = seedServices({ savedAnimals: [basil, indigo, mango] })) {
  const store = createStore(services);
  const stop = startWidgetSynchronizer(store, createFormatter(services.device.getLocale()));
  const publisher = services.widgetPublisher;
  const getNames = () => publisher.getCurrentFeedings().map(({ name }) => name);
  return { services, store, stop, publisher, getNames };
}

async function failRename() {
  const context = startSynchronizer();
  context.publisher.state.shouldFail = true;
  context.store.commitTransaction({ savedAnimals: [{ ...mango, name: "Papaya" }] });
  await jest.advanceTimersByTimeAsync(0);
  context.publisher.state.shouldFail = false;
  return context;
}

it("publishes the two soonest animals at launch", () => {
  const { publisher } = startSynchronizer();

  expect(publisher.snapshots.map(({ animals }) => animals)).toEqual([
    [
      { id: mango.id, name: "Mango", nextFeedAt: "2027-01-10T17:00:00.000Z" },
      { id: indigo.id, name: "Indigo", nextFeedAt: "2027-01-11T17:00:00.000Z" },
    ],
  ]);
});

it("publishes while notifications are denied and the animal's reminders are off", () => {
  const services = seedServices({ savedAnimals: [{ ...mango, remindersOn: false }] });
  services.permissions.statuses.notifications = "denied";

  expect(startSynchronizer(services).getNames()).toEqual(["Mango"]);
});

it("publishes after a feeding", () => {
  const { store, getNames } = startSynchronizer();

  logDueFeedings(store, [mango.id], "ate");

  expect(getNames()).toEqual(["Indigo", "Basil"]);
});

it("publishes after a pause", () => {
  const { store, getNames } = startSynchronizer();

  setFeedingPause(store, mango.id, "2027-03-01");

  expect(getNames()).toEqual(["Indigo", "Basil"]);
});

it.each([
  ["a rename", { savedAnimals: [{ ...indigo, name: "Azul" }] }, ["Mango", "Azul"]],
  ["a sale", { savedAnimals: [{ ...mango, status: "sold" }] }, ["Indigo", "Basil"]],
  ["a deletion", { removedAnimals: [indigo] }, ["Mango", "Basil"]],
  ["the last deletion", { removedAnimals: [mango, indigo, basil] }, []],
  [
    "an import",
    { savedAnimals: [buildAnimal({ name: "Noodle", firstFeedDate: "2027-01-08" })] },
    ["Noodle", "Mango"],
  ],
])("publishes after %s", (_change, transaction, expectedNames) => {
  const { store, getNames } = startSynchronizer();

  store.commitTransaction(transaction);

  expect(getNames()).toEqual(expectedNames);
});

it("publishes after a change of species, which changes the silhouette", () => {
  const { store, publisher } = startSynchronizer();

  store.commitTransaction({ savedAnimals: [{ ...mango, species: "Axolotl" }] });

  expect(publisher.getCurrentFeedings()[0].artwork.imageName).toBe("widget_axolotl");
});

it.each([
  ["a weight", { savedEvents: [buildWeight(mango)] }],
  ["a field that the widget omits", { savedAnimals: [{ ...mango, sex: "female" }] }],
  ["the third animal's name", { savedAnimals: [{ ...basil, name: "Sage" }] }],
])("writes nothing after saving %s", (_change, transaction) => {
  const { store, publisher } = startSynchronizer();

  store.commitTransaction(transaction);

  expect(publisher.snapshots).toHaveLength(1);
});

it("writes nothing on foreground after a successful write", () => {
  const { services, publisher } = startSynchronizer();

  services.device.enterForeground();

  expect(publisher.snapshots).toHaveLength(1);
});

it("writes nothing once stopped", () => {
  const { store, stop, publisher } = startSynchronizer();

  stop();
  store.commitTransaction({ removedAnimals: [mango] });

  expect(publisher.snapshots).toHaveLength(1);
});

describe("when a write fails", () => {
  it("keeps the save", async () => {
    const { services } = await failRename();

    expect(createStore(services).getCollection().animals).toContainEqual(
      expect.objectContaining({ name: "Papaya" }),
    );
  });

  it("logs the failure", async () => {
    const { services } = await failRename();

    expect(services.logger.entries).toEqual([
      { message: "Publishing the widget snapshot failed", error: expect.any(Error) },
    ]);
  });

  it("retries on foreground", async () => {
    const { services, getNames } = await failRename();

    services.device.enterForeground();

    expect(getNames()).toEqual(["Papaya", "Indigo"]);
  });

  it("retries after the next commit", async () => {
    const { store, getNames } = await failRename();

    store.commitTransaction({ savedEvents: [buildWeight(basil)] });

    expect(getNames()).toEqual(["Papaya", "Indigo"]);
  });
});
