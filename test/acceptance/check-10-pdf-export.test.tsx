import { launchApp, press } from "@test/app-driver";
import { buildAnimal, buildFeeding, buildIllness, buildMolt, buildWeight } from "@test/builders";
import { readTableRows } from "@test/read-table-rows";
import { seedServices } from "@test/seed-services";

it("shares a PDF with 5 rows and the chart for an animal with 5 events", async () => {
  const animal = buildAnimal();
  const services = seedServices({
    savedAnimals: [animal],
    savedEvents: [
      buildWeight(animal, { occurredAt: "2027-01-01T09:00:00+01:00", grams: 120 }),
      buildIllness(animal, { occurredAt: "2027-01-02T09:00:00+01:00" }),
      buildMolt(animal, { occurredAt: "2027-01-03T09:00:00+01:00" }),
      buildFeeding(animal, { occurredAt: "2027-01-04T09:00:00+01:00" }),
      buildWeight(animal, { occurredAt: "2027-01-05T09:00:00+01:00", grams: 135 }),
    ],
  });
  await launchApp(services, `/animal/${animal.id}`);

  await press("Export PDF");
  await press("Share");

  const uri = "file:///cache/Juno.pdf";
  expect(services.sharing.sharedFiles).toEqual([{ uri, type: "pdf" }]);
  const { html } = services.printer.pdfsByUri.get(uri);
  expect(readTableRows(html)).toHaveLength(5);
  expect(html).toContain('<svg role="img" aria-label="Weight chart with 2 entries');
});
