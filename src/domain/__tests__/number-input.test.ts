import { parseNumberInput } from "../number-input";

it.each([
  ["1,8", 1.8],
  ["1.8", 1.8],
  [" 120 ", 120],
  ["1250", 1250],
  [",5", 0.5],
  ["12.", 12],
  ["0.135", 0.135],
  ["1.2500", 1.25],
  ["1234.567", 1234.567],
])("parses %j as %d", (text, value) => {
  expect(parseNumberInput(text)).toEqual({ status: "valid", value });
});

it.each(["1,250", "1.250"])("returns both readings of %j", (text) => {
  expect(parseNumberInput(text)).toEqual({ status: "ambiguous", decimal: 1.25, grouped: 1250 });
});

it.each(["", ".", "-5", "1e3", "0x10", "12 g", "1 250", "1,250.5", "Infinity"])(
  "rejects %j",
  (text) => {
    expect(parseNumberInput(text)).toEqual({ status: "invalid" });
  },
);

it("rejects digits that overflow a number", () => {
  expect(parseNumberInput("9".repeat(400))).toEqual({ status: "invalid" });
});
