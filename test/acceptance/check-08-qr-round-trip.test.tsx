import { launchApp, press } from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { decodePrintedCode, decodeRenderedCode } from "@test/qr-decoder";
import { scanCode } from "@test/scan-driver";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

it("opens the animal whose printed label is scanned", async () => {
  const animal = buildAnimal({ name: "Juno" });
  const services = seedServices({ savedAnimals: [buildAnimal({ name: "Atlas" }), animal] });
  const app = await launchApp(services);
  await press(/^Juno/);
  await press("QR code");
  await press("Print");
  const printedText = decodePrintedCode(services.printer.printedDocuments[0]?.html);
  expect(decodeRenderedCode()).toBe(printedText);
  await press("Back");
  await press("Back");

  await press(/^Scan/);
  await scanCode(printedText);

  expect(app.getPathname()).toBe(`/animal/${animal.id}`);
  expect(screen.getByRole("heading", { name: /Juno/ })).toBeOnTheScreen();
});
