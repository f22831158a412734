import { toLocalDate } from "@/domain/dates";
import type { HeadlessServices } from "@/services/services";

/** Writes a JSON object of every stored value, each as its unparsed string, and returns its URI. */
export async function exportRawData({ files, storage }: HeadlessServices): Promise<string> {
  const file = await files.createTemporaryFile(`mossback-raw-data-${toLocalDate(new Date())}.json`);
  await file.append("{");
  for (const [index, key] of storage.getAllKeys().entries()) {
    const entry = `${JSON.stringify(key)}:${JSON.stringify(storage.getString(key) ?? null)}`;
    await file.append(`${index === 0 ? "" : ","}\n${entry}`);
  }
  await file.append("\n}\n");
  return file.uri;
}
