import { createWidget } from "expo-widgets";
import { Platform } from "react-native";

import { STATIC_PROPS } from "@/widget/widget-config";

import { createExpoWidgetPublisher } from "../expo-widget-publisher";

jest.mock("expo-widgets", () => ({
  createWidget: jest.fn(() => ({ updateSnapshot: jest.fn(), updateTimeline: jest.fn() })),
}));

const widget = jest.mocked(createWidget).mock.results[0].value;
const feedings = [{ name: "Mango" }];
const timeline = [{ startsAt: 1_800_000_000_000, feedings }];

const { initialProps, updateWidget, expectedArgument } = Platform.select({
  ios: {
    initialProps: { ...STATIC_PROPS, feedings: [] },
    updateWidget: widget.updateTimeline,
    expectedArgument: [{ date: new Date(1_800_000_000_000), props: { ...STATIC_PROPS, feedings } }],
  },
  android: {
    initialProps: { ...STATIC_PROPS, timeline: [] },
    updateWidget: widget.updateSnapshot,
    expectedArgument: { ...STATIC_PROPS, timeline },
  },
});

it("registers the serialized layout with empty initial props", () => {
  expect(createWidget).toHaveBeenCalledWith("FeedingWidget", expect.any(String), initialProps);
});

it("writes the timeline through the call that the platform supports", async () => {
  await createExpoWidgetPublisher().publish({ animals: [], timeline });

  expect(updateWidget).toHaveBeenLastCalledWith(expectedArgument);
});

it("rejects when the native call throws", async () => {
  updateWidget.mockImplementationOnce(() => {
    throw new Error("No layout is stored");
  });

  await expect(createExpoWidgetPublisher().publish({ animals: [], timeline })).rejects.toThrow(
    "No layout is stored",
  );
});
