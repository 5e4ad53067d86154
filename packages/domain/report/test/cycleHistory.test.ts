import { expect, it } from "vitest";

import { analyzeFields, analyzeLengths, START } from "../../test/builders";
import { buildCycleHistory } from "..";

it("keeps a gap out of the scale", () => {
  expect(buildCycleHistory(analyzeLengths([28, 117, 31])).maxLength).toBe(31);
});

it("keeps a stale current cycle out of the scale", () => {
  expect(buildCycleHistory(analyzeFields({ "2026-02-01": START }, "2026-07-30")).maxLength).toBe(
    28,
  );
});

it("gives a gap no fertile window", () => {
  const [, gapEntry] = buildCycleHistory(analyzeLengths([117])).entries;

  expect(gapEntry).toMatchObject({ dayCount: 117, fertileWindow: null });
});

it("gives no cycle a fertile window while it is hidden", () => {
  const { entries } = buildCycleHistory(analyzeLengths([28], { isFertileWindowHidden: true }));

  expect(entries.map(({ fertileWindow }) => fertileWindow)).toEqual([null, null]);
});
