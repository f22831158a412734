import { buildAnimal, buildFeeding, buildMating } from "@test/builders";
import type { FakeServices } from "@test/fakes/fake-services";
import { launchReminders } from "@test/reminder-driver";
import {
  compareReminders,
  formatDay,
  getCurrentDay,
  getExpectedReminders,
  getFirstFeedDay,
  type ModelAnimal,
} from "@test/reminder-model";
import { seedServices } from "@test/seed-services";
import * as fc from "fast-check";

import { toTimestamp } from "@/domain/dates";
import { deleteAnimal } from "@/state/commands/delete-animal";
import { saveEvent } from "@/state/commands/event-commands";
import { logFeedings, setFeedingPause } from "@/state/commands/feeding-commands";
import { getAnimal } from "@/state/commands/get-animal";

type Context = {
  services: FakeServices;
  app: Awaited<ReturnType<typeof launchReminders>>;
  model: Map<string, ModelAnimal>;
};
type Schedule = Pick<ModelAnimal, "intervalDays" | "feedTime" | "remindersOn" | "isActive">;
type AnimalStep = (context: Context, animalId: string, modelAnimal: ModelAnimal) => unknown;

/** Mostly true. */
const switchArbitrary = fc.nat(9).map((value) => value > 0);
const scheduleArbitrary = fc.record<Schedule>({
  intervalDays: fc.option(fc.constantFrom(1, 2, 7, 14, 45, 365), { nil: undefined, freq: 10 }),
  feedTime: fc.constantFrom("00:00", "02:30", "03:30", "09:00", "18:00", "23:59"),
  remindersOn: switchArbitrary,
  isActive: switchArbitrary,
});

function toAnimalFields({ intervalDays, feedTime, remindersOn, isActive }: Schedule) {
  const status = isActive ? ("active" as const) : ("sold" as const);
  return { feedIntervalDays: intervalDays, feedTime, remindersOn, status };
}

function addAnimals({ app, model }: Context, schedules: Schedule[]) {
  const savedAnimals = schedules.map((schedule) => {
    const animal = buildAnimal({ sex: "female", ...toAnimalFields(schedule) });
    model.set(animal.id, { ...schedule, firstFeedDay: getFirstFeedDay(schedule.feedTime) });
    return animal;
  });
  app.store.commitTransaction({ savedAnimals });
}

/** Adds 58 animals with distinct times, so that the next steps cross the limit of 60. */
function addRack(context: Context) {
  const schedules = Array.from({ length: 58 }, (_, index) => {
    const feedTime = `20:${String(index).padStart(2, "0")}`;
    return { intervalDays: 7, feedTime, remindersOn: true, isActive: true };
  });
  addAnimals(context, schedules);
}

function editAnimal(schedule: Schedule): AnimalStep {
  return ({ app: { store } }, animalId, modelAnimal) => {
    Object.assign(modelAnimal, schedule, { firstFeedDay: getFirstFeedDay(schedule.feedTime) });
    const fields = { ...toAnimalFields(schedule), firstFeedDate: undefined };
    store.commitTransaction({ savedAnimals: [{ ...getAnimal(store, animalId), ...fields }] });
  };
}

function feedAnimal(refused: boolean): AnimalStep {
  return ({ app: { store } }, animalId, modelAnimal) => {
    modelAnimal.lastFeeding = { day: getCurrentDay(), refused };
    if (!refused) modelAnimal.pausedUntilDay = undefined;
    const occurredAt = toTimestamp(new Date());
    logFeedings(store, [buildFeeding(getAnimal(store, animalId), { occurredAt, refused })]);
  };
}

function pauseAnimal(dayCount: number): AnimalStep {
  return ({ app }, animalId, modelAnimal) => {
    modelAnimal.pausedUntilDay = getCurrentDay() + dayCount;
    setFeedingPause(app.store, animalId, formatDay(modelAnimal.pausedUntilDay));
  };
}

function expectLay(dayCount: number): AnimalStep {
  return ({ app: { store } }, animalId, modelAnimal) => {
    modelAnimal.expectedLayDay = getCurrentDay() + dayCount;
    const expectedLayDate = formatDay(modelAnimal.expectedLayDay);
    // One mating per animal: a second step edits it.
    saveEvent(store, buildMating(getAnimal(store, animalId), { id: animalId, expectedLayDate }));
  };
}

const removeAnimal: AnimalStep = ({ app, model }, animalId) => {
  model.delete(animalId);
  return deleteAnimal(app.store, animalId);
};

function advanceClock({ services }: Context, minuteCount: number) {
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  services.device.enterForeground();
}

function failCalls({ services }: Context, failures: boolean[]) {
  const remainingFailures = [...failures];
  services.reminders.state.shouldFail = () => remainingFailures.shift() ?? false;
}

async function relaunch(context: Context, losesPending: boolean) {
  context.app.stop();
  if (losesPending) context.services.reminders.clearPending();
  context.app = await launchReminders(context.services);
}

/** `name` and `input` are what fast-check prints for a counterexample. */
function createStep<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  runStep: (context: Context, input: Input) => unknown,
) {
  return inputArbitrary.map((input) => ({
    run: (context: Context) => runStep(context, input),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

function createAnimalStep<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  getStep: (input: Input) => AnimalStep,
) {
  return createStep(name, fc.tuple(fc.nat(), inputArbitrary), (context, [index, input]) => {
    const entry = [...context.model][index % context.model.size];
    return entry && getStep(input)(context, ...entry);
  });
}

const stepArbitrary = fc.oneof(
  createStep("add", fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }), addAnimals),
  createAnimalStep("edit", scheduleArbitrary, editAnimal),
  createAnimalStep("feed", fc.constant(false), feedAnimal),
  createAnimalStep("refuse", fc.constant(true), feedAnimal),
  createAnimalStep("pause", fc.integer({ min: 1, max: 60 }), pauseAnimal),
  createAnimalStep("expectLay", fc.nat(10), expectLay),
  createAnimalStep("delete", fc.constant(null), () => removeAnimal),
  createStep("advanceClock", fc.oneof(fc.nat(600), fc.nat(5 * 24 * 60)), advanceClock),
  createStep("failCalls", fc.array(fc.boolean(), { maxLength: 12 }), failCalls),
  createStep("relaunch", fc.boolean(), relaunch),
);

function assertPendingMatchesModel({ services, app, model }: Context) {
  const pending = services.reminders.listPending();
  expect(
    pending
      .map(({ kind, fireAt, animalIds }) => ({
        kind,
        fireAt: Date.parse(fireAt),
        animalIds: [...animalIds].sort(),
      }))
      .sort(compareReminders),
  ).toEqual(getExpectedReminders(model));

  const feedingReminders = pending.filter(({ kind }) => kind === "feeding");
  const { animals } = app.store.getCollection();
  expect(animals.map(({ notificationId }) => notificationId)).toEqual(
    animals.map(({ id }) => feedingReminders.find(({ animalIds }) => animalIds.includes(id))?.id),
  );
}

it("leaves exactly the expected reminders pending after every successful run", async () => {
  const property = fc.asyncProperty(
    // Two of the start dates precede a daylight saving change in Berlin.
    fc.constantFrom("2027-01-10T10:00", "2027-03-27T10:00", "2027-10-30T10:00"),
    fc.boolean(),
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: "max" }),
    async (startTime, hasRack, steps) => {
      jest.setSystemTime(new Date(startTime));
      const services = seedServices();
      const context: Context = { services, app: await launchReminders(services), model: new Map() };
      if (hasRack) addRack(context);

      for (const step of steps) {
        await step.run(context);
        await context.app.synchronizer.waitUntilIdle();
        if (!context.app.synchronizer.getStatus().hasFailure) assertPendingMatchesModel(context);
      }

      failCalls(context, []);
      await context.app.enterForeground();
      expect(context.app.synchronizer.getStatus().hasFailure).toBe(false);
      assertPendingMatchesModel(context);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
