import { createRecordLink, parseRecordLink } from "../record-link";

const id = "3f2b8c1e-9d4a-4b6f-8a7c-5e1d2c3b4a5f";

it.each(["animal", "terrarium"] as const)("parses the link that it creates for kind %s", (kind) => {
  expect(parseRecordLink(createRecordLink({ kind, id }))).toEqual({ kind, id });
});

it("accepts upper case and outer whitespace", () => {
  expect(parseRecordLink(` TM://ANIMAL/${id.toUpperCase()}\n`)).toEqual({ kind: "animal", id });
});

it.each([
  "",
  id,
  "tm://animal/",
  "tm://animal/42",
  `tm://event/${id}`,
  `tm://animal/${id}/edit`,
  `xtm://animal/${id}`,
])("rejects %p", (text) => {
  expect(parseRecordLink(text)).toBeUndefined();
});
