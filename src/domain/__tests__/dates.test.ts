import {
  addCalendarDays,
  countDaysBetween,
  getTimestampDate,
  getTimestampTime,
  isInFuture,
  moveTimestamp,
  toClockTime,
  toInstant,
  toLocalDate,
  toTimestamp,
} from "../dates";

/** Every date of 2027, which includes each zone's daylight saving changes. */
const DATES = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);

describe("toInstant", () => {
  it.each(["00:00", "18:00", "23:59"])("keeps the local date and %s on every day", (time) => {
    const instants = DATES.map((date) => toInstant(date, time));

    expect(instants.map(toLocalDate)).toEqual(DATES);
    expect(new Set(instants.map(toClockTime))).toEqual(new Set([time]));
  });

  it("moves 02:30 forward to 03:30 on the one day that skips it", () => {
    const times = DATES.map((date) => toClockTime(toInstant(date, "02:30")));

    expect(times.filter((time) => time !== "02:30")).toEqual(["03:30"]);
  });

  it("defaults to the start of the day", () => {
    expect(toInstant("2026-01-01")).toEqual(new Date(2026, 0, 1));
  });
});

describe("toTimestamp", () => {
  it("writes the local time with its offset", () => {
    const timestamp = toTimestamp(new Date(2027, 6, 1, 23, 30, 15));

    expect(timestamp).toMatch(/^2027-07-01T23:30:15[+-]\d\d:\d\d$/);
  });

  it("keeps the instant on every day", () => {
    const instants = DATES.map((date) => new Date(`${date}T01:30:00Z`));

    expect(instants.map((instant) => new Date(toTimestamp(instant)))).toEqual(instants);
  });
});

it("reads the date and time of a timestamp at its own offset", () => {
  expect(getTimestampDate("2027-01-10T21:00:00-05:00")).toBe("2027-01-10");
  expect(getTimestampTime("2027-01-10T21:00:00-05:00")).toBe("21:00");
});

describe("addCalendarDays", () => {
  it("steps through every day of a year", () => {
    expect(DATES.map((_, index) => addCalendarDays("2027-01-01", index))).toEqual(DATES);
  });

  it.each([
    ["2028-02-28", 1, "2028-02-29"],
    ["2026-12-28", 7, "2027-01-04"],
    ["2027-03-01", -1, "2027-02-28"],
  ])("adds to %s %i days and returns %s", (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});

describe("countDaysBetween", () => {
  it("counts whole days across daylight saving changes", () => {
    expect(DATES.map((date) => countDaysBetween("2027-01-01", date))).toEqual([...DATES.keys()]);
  });

  it("is negative when end is earlier", () => {
    expect(countDaysBetween("2027-01-10", "2027-01-01")).toBe(-9);
  });
});

describe("isInFuture", () => {
  const now = new Date("2027-01-10T09:00:00Z");

  it("is false at exactly 5 minutes ahead", () => {
    expect(isInFuture("2027-01-10T10:05:00+01:00", now)).toBe(false);
  });

  it("is true one second later", () => {
    expect(isInFuture("2027-01-10T10:05:01+01:00", now)).toBe(true);
  });
});

describe("moveTimestamp", () => {
  it("keeps the offset of a timestamp from another zone", () => {
    expect(moveTimestamp("2027-07-22T18:00:30+05:45", "2027-07-22", "18:05")).toBe(
      "2027-07-22T18:05:00+05:45",
    );
  });

  it("follows daylight saving for a timestamp from the current zone", () => {
    const summerTimestamp = toTimestamp(toInstant("2027-07-22", "18:00"));

    expect(moveTimestamp(summerTimestamp, "2027-01-05", "18:00")).toBe(
      toTimestamp(toInstant("2027-01-05", "18:00")),
    );
  });
});
