import { idSchema, type RecordKind } from "./field-schemas";

export type RecordReference = { kind: RecordKind; id: string };

const LINK_PATTERN = /^tm:\/\/(animal|terrarium)\/(.+)$/;

/** Returns the payload of the record's QR code, which is also its deep link. */
export function createRecordLink({ kind, id }: RecordReference): string {
  return `tm://${kind}/${id}`;
}

/** Returns the record that `text` links to, or undefined when `text` is not a record link. */
export function parseRecordLink(text: string): RecordReference | undefined {
  const [, kind, id] = LINK_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const parsedId = idSchema.safeParse(id);
  return parsedId.success ? { kind: kind as RecordKind, id: parsedId.data } : undefined;
}

/** Returns the route of the record's detail screen. */
export function getRecordPath({ kind, id }: RecordReference) {
  return `/${kind}/${id}` as const;
}
