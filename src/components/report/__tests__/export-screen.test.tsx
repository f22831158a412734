import { fillField, launchApp, press, setSwitch } from "@test/app-driver";
import { buildAnimal, buildFeeding, buildWeight } from "@test/builders";
import { readTableRows } from "@test/read-table-rows";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

const animal = buildAnimal({ photoUri: "photos/juno.jpg" });
const events = [
  buildFeeding(animal, { occurredAt: "2026-06-01T09:00:00+02:00" }),
  buildFeeding(animal, { note: "Private" }),
  buildWeight(animal),
];

async function openExportScreen(savedEvents = events) {
  const services = seedServices({ savedAnimals: [animal], savedEvents });
  services.photoStorage.files.set(animal.photoUri, "SnVubw==");
  await launchApp(services, `/animal/${animal.id}/export`);
  return services;
}

async function printHtml(services) {
  await press("Print");
  return services.printer.printedDocuments.at(-1).html;
}

it("counts and prints only the chosen period and types", async () => {
  const services = await openExportScreen();
  expect(screen.getByText("3 entries in this PDF")).toBeOnTheScreen();

  await press("30 days", "checkbox");
  await press(/^Weight/, "checkbox");

  expect(screen.getByText("1 entry in this PDF")).toBeOnTheScreen();
  expect(readTableRows(await printHtml(services))).toEqual([
    "10 Jan 2027 09:00 Feeding Ate Private",
  ]);
});

it("leaves notes out when the switch is off", async () => {
  const services = await openExportScreen();

  await setSwitch("Include notes", false);

  expect(await printHtml(services)).not.toContain("Private");
});

it("embeds the photo", async () => {
  const services = await openExportScreen();

  expect(await printHtml(services)).toContain('src="data:image/jpeg;base64,SnVubw=="');
});

it("prints the artwork when the photo file is missing", async () => {
  const services = await openExportScreen();
  services.photoStorage.files.clear();

  expect(await printHtml(services)).toMatch(/class="portrait"[^>]*><svg/);
});

it("creates no file for a range without events", async () => {
  const services = await openExportScreen();

  await fillField("To", "2026-05-31");
  await press("Share");

  expect(screen.getByText("Nothing to export")).toBeOnTheScreen();
  expect(services.printer.pdfsByUri.size).toBe(0);
});

it("asks for a first event when the animal has none", async () => {
  await openExportScreen([]);

  expect(screen.getByText("Log a feeding or another event first.")).toBeOnTheScreen();
});

it("explains an end date before the start date", async () => {
  await openExportScreen();

  await fillField("From", "2027-01-05");
  await fillField("To", "2027-01-04");

  expect(screen.getByText("This is before the start of the period.")).toBeOnTheScreen();
});

it("starts no second export while one is running", async () => {
  const services = await openExportScreen();
  const createPdf = jest
    .spyOn(services.printer, "createPdf")
    .mockReturnValue(new Promise(() => {}));

  await press("Share");
  await press("Share");

  expect(createPdf).toHaveBeenCalledTimes(1);
});

it("reports a failed export and allows a retry", async () => {
  const services = await openExportScreen();
  jest.spyOn(services.printer, "createPdf").mockRejectedValueOnce(new Error("Disk full"));

  await press("Share");
  expect(screen.getByText("The PDF could not be shared")).toBeOnTheScreen();
  await press("Share");

  expect(services.sharing.sharedFiles).toHaveLength(1);
});
