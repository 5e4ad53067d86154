import { changedFieldsSchema, listPeriods } from "@twotide/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createJsonExport } from "../index";
import { PROPERTY_OPTIONS, recordsArbitrary } from "./arbitraries";
import { importText, listPeriodBounds, planText } from "./helpers";

describe("for any file and stored records", () => {
  function assertProperty(assertImport) {
    const property = fc.property(
      recordsArbitrary,
      recordsArbitrary,
      (fileRecords, storedRecords) => {
        const importedStarts = listPeriods(fileRecords.dayLogs).map(({ startDate }) => startDate);
        assertImport(createJsonExport(fileRecords), storedRecords, importedStarts);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it("importing twice changes nothing", () => {
    assertProperty((text, storedRecords) => {
      expect(planText(text, importText(text, storedRecords)).hasChanges).toBe(false);
    });
  });

  it("importing twice changes nothing after the file's dates were chosen", () => {
    assertProperty((text, storedRecords, importedStarts) => {
      expect(planText(text, importText(text, storedRecords, importedStarts)).hasChanges).toBe(
        false,
      );
    });
  });

  it("every stored period that has ended keeps its dates", () => {
    assertProperty((text, storedRecords) => {
      const endedPeriods = listPeriodBounds(storedRecords).filter(([, endDate]) => endDate);

      expect(listPeriodBounds(importText(text, storedRecords))).toEqual(
        expect.arrayContaining(endedPeriods),
      );
    });
  });

  it("every change satisfies changedFieldsSchema", () => {
    assertProperty((text, storedRecords, importedStarts) => {
      for (const { changedFields } of planText(text, storedRecords, importedStarts).dayLogChanges) {
        expect(changedFieldsSchema.parse(changedFields)).toEqual(changedFields);
      }
    });
  });
});
