import { getDayAngle, listRingBands } from "../ringGeometry";

it("leaves a gap of 22 degrees between the last day and the first", () => {
  expect([getDayAngle(0, 28), getDayAngle(27, 28)]).toEqual([11, 349]);
});

it("keeps ovulation inside one fertile band", () => {
  expect(listRingBands(["none", "fertile", "ovulation", "fertile", "none"])).toEqual([
    { state: "fertile", firstIndex: 1, lastIndex: 3 },
  ]);
});

it("starts the assumed days under the last logged day", () => {
  expect(listRingBands(["period", "period", "predicted", "predicted"])).toEqual([
    { state: "period", firstIndex: 0, lastIndex: 1 },
    { state: "predicted", firstIndex: 1, lastIndex: 3 },
  ]);
});
