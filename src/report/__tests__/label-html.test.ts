import { buildAnimal } from "@test/builders";

import { createLabelHtml } from "../label-html";

const FONTS = { title: "data:,", mono: "data:," };

function createHtml(name: string, caption?: string) {
  return createLabelHtml({ kind: "animal", id: buildAnimal().id, name, caption }, FONTS);
}

it("escapes the name and the caption", async () => {
  const html = await createHtml("<b>Tom</b>", "Boa & <i>");

  expect(html).toContain("&lt;b&gt;Tom&lt;/b&gt;");
  expect(html).toContain("Boa &amp; &lt;i&gt;");
  expect(html).not.toMatch(/<[bi]>/);
});

it("omits an absent caption", async () => {
  expect(await createHtml("Juno")).not.toContain('class="caption"');
});
