import { randomUUID } from "node:crypto";
import vm from "node:vm";

import { render, screen } from "@testing-library/react-native";
import { jsx, jsxs } from "react/jsx-runtime";

import { createFormatter } from "@/i18n/formatter";

import { createWidgetSnapshot, type WidgetAnimal } from "../widget-snapshot";

const formatter = createFormatter({
  languageTag: "en-GB",
  regionCode: "GB",
  uses24HourClock: true,
});

/** `dueTime` is a local date and time. */
export function buildWidgetAnimal(name: string, dueTime: string): WidgetAnimal {
  return { id: randomUUID(), name, nextFeedAt: new Date(dueTime).toISOString(), group: "lizard" };
}

export function createTimeline(...animals: WidgetAnimal[]) {
  return createWidgetSnapshot(animals, new Date(), formatter).timeline;
}

function flattenViewProps(node) {
  return [node.props, ...(node.children ?? []).flatMap(flattenViewProps)];
}

/**
 * Evaluates the serialized `layout` with `uiExports` as its only globals, as the phone does, and
 * returns the props of its native views in document order.
 */
export async function renderLayout(layout: string, uiExports: object, props, environment) {
  const globals = { ...uiExports, Date, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxs, _jsxFileName: "" };
  await render(vm.runInNewContext(`(${layout})`, globals)(props, environment));
  const views = flattenViewProps(screen.toJSON());
  return {
    views,
    texts: views.flatMap(({ text }) => text ?? []),
    findText: (text: string) => views.find((view) => view.text === text),
    listModifiers: (type: string) =>
      views.flatMap(({ modifiers = [] }) => modifiers).filter(({ $type }) => $type === type),
  };
}
