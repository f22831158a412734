import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { createFakeServices } from "@test/fakes/fake-services";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { ServicesContext } from "@/services/services-context";

import { SystemDateTimeInput } from "../system-date-time-input";

jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: jest.fn(() => null) }));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

async function openPicker(props) {
  const onChange = jest.fn();
  await render(
    <ServicesContext value={createFakeServices()}>
      <SystemDateTimeInput label="Laid" valueText="Not set" onChange={onChange} {...props} />
    </ServicesContext>,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Laid, Not set" }));
  return { onChange, pickerProps: jest.mocked(DateTimePicker).mock.lastCall[0] };
}

it.each([
  ["date", "2027-03-01"],
  ["time", "00:30"],
])("reports the picked %s in local time", async (mode, expected) => {
  const { onChange, pickerProps } = await openPicker({ mode });

  await act(() => pickerProps.onValueChange({}, new Date("2027-03-01T00:30:00")));
  if (Platform.OS === "ios") await fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it("opens an empty field on the first allowed date", async () => {
  const { pickerProps } = await openPicker({ mode: "date", minimumDate: "2027-02-01" });

  expect(pickerProps.value).toEqual(new Date("2027-02-01T12:00:00"));
});
