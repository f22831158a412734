import { answerDialog, launchApp, press } from "@test/app-driver";
import {
  buildAnimal,
  buildEggs,
  buildFeeding,
  buildIllness,
  buildMating,
  buildMolt,
  buildWeight,
} from "@test/builders";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

const juno = buildAnimal({ sex: "female", species: "Ball python", birthDate: "2022-08-24" });
const atlas = buildAnimal({ name: "Atlas", sex: "male" });

async function openJuno(savedEvents = [], fields = {}) {
  const services = seedServices({ savedAnimals: [{ ...juno, ...fields }, atlas], savedEvents });
  const app = await launchApp(services, `/animal/${juno.id}`);
  return { services, app };
}

function getRowLabels() {
  return screen
    .queryAllByRole("button", { name: /, \d\d:\d\d$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe("header", () => {
  it("shows the species and the age", async () => {
    await openJuno();

    expect(screen.getByText("Ball python · 4 years old")).toBeOnTheScreen();
  });

  it("shows a run of refusals", async () => {
    await openJuno([
      buildFeeding(juno, { occurredAt: "2026-12-07T18:00:00+01:00" }),
      buildFeeding(juno, { occurredAt: "2027-01-02T18:00:00+01:00", refused: true }),
      buildFeeding(juno, { refused: true }),
    ]);

    expect(screen.getByText("Last ate 34 days ago, refused 2 times")).toBeOnTheScreen();
  });

  it("resumes a paused schedule", async () => {
    await openJuno([], { pausedUntil: "2027-03-01" });

    await press("Resume");

    expect(screen.getByText("Today 18:00")).toBeOnTheScreen();
  });

  it("opens the form of the chosen event type", async () => {
    const { app } = await openJuno();

    await press("Log event");
    await press("Molt");

    expect(app.getPathname()).toBe(`/animal/${juno.id}/log/molt`);
  });
});

describe("timeline", () => {
  const events = [
    buildWeight(juno, { occurredAt: "2026-12-06T10:00:00+01:00", grams: 1775 }),
    buildMating(atlas, { occurredAt: "2026-12-20T21:00:00+01:00", partnerAnimalId: juno.id }),
    buildFeeding(juno, { occurredAt: "2027-01-01T18:20:00+01:00", foodType: "rat", quantity: 1 }),
    buildMolt(juno, { occurredAt: "2027-01-02T08:00:00+01:00" }),
    buildWeight(juno, { occurredAt: "2027-01-03T10:15:00+01:00", grams: 1840 }),
    buildIllness(juno, { occurredAt: "2027-01-04T09:00:00+01:00", resolvedAt: "2027-01-08" }),
    buildEggs(juno, { occurredAt: "2027-01-05T09:00:00+01:00" }),
  ];

  it("lists all six event types, newest first", async () => {
    await openJuno(events);

    expect(getRowLabels()).toEqual([
      "Laid 6 eggs, 6 fertile, 5 Jan, 09:00",
      "Mites, Resolved 8 Jan, 4 Jan, 09:00",
      "1,840 g, +65 g, 3 Jan, 10:15",
      "Complete molt, 2 Jan, 08:00",
      "Ate, 1 rat, 1 Jan, 18:20",
      "Paired with Atlas, 20 Dec 2026, 21:00",
      "1,775 g, 6 Dec 2026, 10:00",
    ]);
  });

  it("groups the events by month", async () => {
    await openJuno(events);

    expect(screen.getAllByRole("heading", { name: /^(January|December 2026)$/ })).toHaveLength(2);
  });

  it("filters by event type", async () => {
    await openJuno(events);

    await press("Molt", "checkbox");

    expect(getRowLabels()).toEqual(["Complete molt, 2 Jan, 08:00"]);
  });

  it("shows an event at the local time at which it was logged", async () => {
    await openJuno([buildFeeding(juno, { occurredAt: "2027-01-09T21:00:00-05:00" })]);

    expect(getRowLabels()).toEqual(["Ate, 9 Jan, 21:00"]);
  });

  it("renders only the first rows of 25,000 events", async () => {
    await openJuno(Array.from({ length: 25_000 }, () => buildFeeding(juno)));

    expect(getRowLabels().length).toBeGreaterThan(0);
    expect(getRowLabels().length).toBeLessThan(50);
  });
});

describe("deletion", () => {
  async function requestDeletion(savedEvents = []) {
    const launched = await openJuno(savedEvents);
    await press("More");
    await press("Delete animal");
    return launched;
  }

  it("removes the animal with its events and its reminder", async () => {
    const { services, app } = await requestDeletion([buildFeeding(juno)]);

    await answerDialog(services, "Delete");

    expect(app.getPathname()).toBe("/");
    expect([...services.storage.values].join()).not.toContain(juno.id);
    expect(services.reminders.listPending().flatMap(({ animalIds }) => animalIds)).toEqual([
      atlas.id,
    ]);
  });

  it("keeps the animal after Cancel", async () => {
    const { services } = await requestDeletion();

    await answerDialog(services, "Cancel");

    expect(services.storage.getString("animals")).toContain(juno.id);
  });

  it("names an open clutch in the confirmation", async () => {
    const { services } = await requestDeletion([
      buildEggs(juno, { incubationDays: 60, expectedHatchDate: "2027-03-11" }),
    ]);

    expect(services.dialogs.getOpenDialog().message).toContain("open clutch laid on 10 Jan 2027");
  });

  it("reports a failed deletion and stays on the animal", async () => {
    const { services, app } = await requestDeletion();
    services.storage.failAfterWrites(0);

    await answerDialog(services, "Delete");

    expect(screen.getByText("That could not be saved")).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/animal/${juno.id}`);
  });
});
