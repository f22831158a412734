import * as components from "@expo/ui/jetpack-compose";
import * as modifiers from "@expo/ui/jetpack-compose/modifiers";
import { createWidget } from "expo-widgets";

import { palette } from "@/constants/theme";

import "../feeding-widget.android";
import { buildWidgetAnimal, createTimeline, renderLayout } from "./widget-driver";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));

const [, layout, initialProps] = jest.mocked(createWidget).mock.calls[0];

const noodle = buildWidgetAnimal("Noodle", "2027-01-08T18:00");
const mango = buildWidgetAnimal("Mango", "2027-01-10T18:00");
const indigo = buildWidgetAnimal("Indigo", "2027-01-11T09:00");

function renderWidget(timeline, colorScheme = "light") {
  const uiExports = { ...components, ...modifiers };
  return renderLayout(layout, uiExports, { ...initialProps, timeline }, { colorScheme });
}

it.each([
  ["due", [mango, indigo], "NEXT FEEDING|Mango|Today 18:00 · in 8 h|Then Indigo|Tomorrow 09:00"],
  ["overdue", [noodle, mango], "NEXT FEEDING|Noodle|Overdue since Fri|Then Mango|Today 18:00"],
  ["single", [mango], "NEXT FEEDING|Mango|Today 18:00 · in 8 h"],
  ["empty", [], "NEXT FEEDING|No feedings scheduled"],
])("shows the %s state", async (_state, animals, expectedTexts) => {
  const { texts } = await renderWidget(createTimeline(...animals));

  expect(texts.join("|")).toBe(expectedTexts);
});

it("says that nothing is scheduled before the first launch", async () => {
  const { texts } = await renderWidget(initialProps.timeline);

  expect(texts).toContain("No feedings scheduled");
});

it.each([
  ["2027-01-09T18:00", "Wed 18:00 · in 4 days"],
  ["2027-01-12T12:00", "Tomorrow 18:00 · in 30 h"],
  ["2027-01-13T17:40", "Today 18:00 · within the hour"],
  ["2027-01-13T18:01", "Overdue since 18:00"],
])("at %s shows %s without a new snapshot", async (now, expectedText) => {
  const timeline = createTimeline(buildWidgetAnimal("Basil", "2027-01-13T18:00"));
  jest.setSystemTime(new Date(now));

  const { texts } = await renderWidget(timeline);

  expect(texts.at(-1)).toBe(expectedText);
});

it("opens the soonest animal, and the following one from its row", async () => {
  const { listModifiers } = await renderWidget(createTimeline(mango, indigo));

  expect(listModifiers("openURL").map(({ url }) => url)).toEqual([
    `tm://animal/${mango.id}`,
    `tm://animal/${indigo.id}`,
  ]);
});

it("opens the app when nothing is scheduled", async () => {
  const { listModifiers } = await renderWidget(createTimeline());

  expect(listModifiers("openURL")).toMatchObject([{ url: "tm://" }]);
});

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  it("uses the panel color", async () => {
    const { listModifiers } = await renderWidget(createTimeline(mango), scheme);

    expect(listModifiers("background")[0].color).toBe(palette[scheme].panel);
  });

  it("shows an overdue feeding in the danger color", async () => {
    const { findText } = await renderWidget(createTimeline(noodle), scheme);

    expect(findText("Overdue since Fri").color).toBe(palette[scheme].danger);
  });
});
