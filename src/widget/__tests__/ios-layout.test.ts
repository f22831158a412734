import * as components from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { createWidget } from "expo-widgets";

import { palette } from "@/constants/theme";

import "../feeding-widget.ios";
import { buildWidgetAnimal, createTimeline, renderLayout } from "./widget-driver";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));

const [, layout, initialProps] = jest.mocked(createWidget).mock.calls[0];

const noodle = buildWidgetAnimal("Noodle", "2027-01-08T18:00");
const mango = buildWidgetAnimal("Mango", "2027-01-10T18:00");
const indigo = buildWidgetAnimal("Indigo", "2027-01-11T09:00");

function renderWidget(widgetFamily, animals, colorScheme = "light") {
  const [{ feedings }] = createTimeline(...animals);
  return renderLayout(
    layout,
    { ...components, ...modifiers },
    { ...initialProps, feedings },
    { widgetFamily, colorScheme, widgetRenderingMode: "fullColor" },
  );
}

describe.each(["systemSmall", "systemMedium", "accessoryRectangular"])("%s", (family) => {
  it("shows a live countdown to the due time", async () => {
    const { views } = await renderWidget(family, [mango, indigo]);

    expect(views.filter(({ date }) => date)).toMatchObject([
      { date: Date.parse(mango.nextFeedAt), dateStyle: "relative" },
    ]);
  });

  it("opens the soonest animal", async () => {
    const { listModifiers } = await renderWidget(family, [mango, indigo]);

    expect(listModifiers("widgetURL")).toMatchObject([{ url: `tm://animal/${mango.id}` }]);
  });

  it("says when nothing is scheduled", async () => {
    const { texts } = await renderWidget(family, []);

    expect(texts).toEqual(["NEXT FEEDING", "No feedings scheduled"]);
  });
});

it.each([
  ["systemSmall", "due", [mango, indigo], "NEXT FEEDING|Mango|in |Then Indigo|Tomorrow 09:00"],
  [
    "systemSmall",
    "overdue",
    [noodle, mango],
    "NEXT FEEDING|Noodle|Overdue since Fri|Then Mango|Today 18:00",
  ],
  ["systemSmall", "single", [mango], "NEXT FEEDING|Mango|in |Today 18:00"],
  [
    "systemMedium",
    "due",
    [mango, indigo],
    "NEXT FEEDING|Today 18:00|Mango|in |Then |Indigo|Tomorrow 09:00",
  ],
  [
    "systemMedium",
    "overdue",
    [noodle, mango],
    "NEXT FEEDING|Noodle|Overdue since Fri|Then |Mango|Today 18:00",
  ],
  ["systemMedium", "single", [mango], "NEXT FEEDING|Today 18:00|Mango|in "],
  ["accessoryRectangular", "due", [mango, indigo], "Mango|in |Then Indigo"],
  ["accessoryRectangular", "overdue", [noodle, mango], "Noodle|Overdue since Fri|Then Mango"],
  ["accessoryRectangular", "single", [mango], "Mango|in "],
])("%s shows the %s state", async (family, _state, animals, expectedTexts) => {
  const { texts } = await renderWidget(family, animals);

  expect(texts.join("|")).toBe(expectedTexts);
});

it("links the medium widget's second row to the following animal", async () => {
  const { views } = await renderWidget("systemMedium", [mango, indigo]);

  expect(views.flatMap(({ destination }) => destination ?? [])).toEqual([
    `tm://animal/${indigo.id}`,
  ]);
});

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  it("uses the panel color", async () => {
    const { listModifiers } = await renderWidget("systemSmall", [mango], scheme);

    expect(listModifiers("containerBackground")).toEqual([
      modifiers.containerBackground(palette[scheme].panel, "widget"),
    ]);
  });

  it("shows an overdue feeding in the danger color", async () => {
    const { findText } = await renderWidget("systemSmall", [noodle], scheme);

    expect(findText("Overdue since Fri").modifiers).toContainEqual(
      modifiers.foregroundStyle(palette[scheme].danger),
    );
  });
});
