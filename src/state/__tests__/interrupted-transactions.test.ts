import { buildAnimal, buildEggs, buildFeeding, buildMating, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { recordHatch } from "../commands/breeding-commands";
import { deleteAnimal } from "../commands/delete-animal";
import { deleteEvent, saveEvent } from "../commands/event-commands";
import { logDueFeedings } from "../commands/feeding-commands";
import { saveAnimal } from "../commands/save-animal";
import { updateSettings } from "../commands/settings-commands";
import { deleteTerrarium } from "../commands/terrarium-commands";
import { createStore } from "../store";

const terrarium = buildTerrarium();
const juno = buildAnimal({ sex: "female" });
const atlas = buildAnimal({ name: "Atlas", sex: "male" });
const soldAnimal = buildAnimal({ status: "sold", terrariumId: terrarium.id });
const newAnimal = buildAnimal({ name: "Pip" });
const feeding = buildFeeding(atlas, { occurredAt: "2027-01-01T18:00:00+01:00" });
const clutch = buildEggs(juno);
const mating = buildMating(atlas, { partnerAnimalId: juno.id });

const COMMANDS = {
  "log a feeding": (store) => logDueFeedings(store, [juno.id], "ate"),
  "mark several animals as eaten": (store) => logDueFeedings(store, [juno.id, atlas.id], "ate"),
  "edit a feeding": (store) => saveEvent(store, { ...feeding, refused: true }),
  "delete a feeding": (store) => deleteEvent(store, feeding),
  "add an animal with a last feeding": (store) => saveAnimal(store, newAnimal, "2027-01-07"),
  "delete an animal": (store) => deleteAnimal(store, atlas.id),
  "delete a terrarium": (store) => deleteTerrarium(store, terrarium),
  "record a hatch": (store) =>
    recordHatch(store, clutch, { actualHatchDate: "2027-01-10", hatchedCount: 2 }, ["A 1", "A 2"]),
};

/** Every call returns equal records and generates equal ids. */
function createServices() {
  const services = seedServices({
    savedTerrariums: [terrarium],
    savedAnimals: [juno, atlas, soldAnimal],
    savedEvents: [feeding, mating, clutch],
  });
  let idCount = 0;
  services.device.createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
  return services;
}

function readState(store) {
  const { settings, terrariums, animals, breedingEvents } = store.getCollection();
  const careEvents = [juno, atlas, newAnimal].map(({ id }) => store.getCareEvents(id));
  return { settings, terrariums, animals, breedingEvents, careEvents };
}

describe.each(Object.entries(COMMANDS))("%s", (_name, runCommand) => {
  /** Returns the state after an uninterrupted run, and the number of writes in it. */
  function runCompletely() {
    const services = createServices();
    const spies = [jest.spyOn(services.storage, "set"), jest.spyOn(services.storage, "remove")];
    runCommand(createStore(services));
    const writeCount = spies[0].mock.calls.length + spies[1].mock.calls.length;
    return { newState: readState(createStore(services)), writeCount };
  }

  function runInterrupted(completedWriteCount) {
    const services = createServices();
    const store = createStore(services);
    services.storage.failAfterWrites(completedWriteCount);
    runCommand(store);
    services.storage.failAfterWrites(Infinity);
    return { services, store };
  }

  it("keeps the old state when the first write fails", () => {
    const services = createServices();
    const store = createStore(services);
    const oldState = readState(store);
    services.storage.failAfterWrites(0);

    expect(() => runCommand(store)).toThrow("Simulated write failure");
    expect(readState(store)).toEqual(oldState);
    expect(readState(createStore(services))).toEqual(oldState);
  });

  it("relaunches with the new state after an interruption at any later write", () => {
    const { newState, writeCount } = runCompletely();
    expect(writeCount).toBeGreaterThanOrEqual(4);

    for (let completedWriteCount = 1; completedWriteCount < writeCount; completedWriteCount++) {
      const { services } = runInterrupted(completedWriteCount);

      expect(readState(createStore(services))).toEqual(newState);
      expect(services.storage.getString("journal")).toBeUndefined();
    }
  });

  it("relaunches with the new state after the replay is interrupted too", () => {
    const { services } = runInterrupted(1);
    services.storage.failAfterWrites(1);
    expect(() => createStore(services)).toThrow("Simulated write failure");
    services.storage.failAfterWrites(Infinity);

    expect(readState(createStore(services))).toEqual(runCompletely().newState);
  });

  it("completes an interrupted transaction before the next one", () => {
    const { services, store } = runInterrupted(1);

    updateSettings(store, {});

    expect(services.storage.getString("journal")).toBeUndefined();
    expect(readState(createStore(services))).toEqual(runCompletely().newState);
  });
});
