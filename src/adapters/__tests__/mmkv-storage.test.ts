import { createMMKV } from "react-native-mmkv";

import { createMmkvStorage } from "../mmkv-storage";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

const values = new Map();

beforeEach(() => {
  values.clear();
  jest.mocked(createMMKV).mockReturnValue({
    contains: (key) => values.has(key),
    set: (key, value) => values.set(key, value),
    getAllKeys: () => [...values.keys()],
  });
});

it("recovers the readable values of a corrupt file", () => {
  createMmkvStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id: "mossback", recoveryStrategy: "recover-on-error" });
});

it("never lets a value be the only key of the instance", () => {
  createMmkvStorage().set("settings", "{}");

  expect(values.size).toBe(2);
});

it("lists only the keys of the app", () => {
  const storage = createMmkvStorage();
  storage.set("settings", "{}");

  expect(storage.getAllKeys()).toEqual(["settings"]);
});
