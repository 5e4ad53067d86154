import {
  type DateOrder,
  MAX_IMPORT_BYTES,
  type ParseResult,
  parseImportFile,
} from "@twotide/import-export";
import { useRef, useState } from "react";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";

type ImportFile = {
  /** `null` until a file is chosen. */
  parseResult: ParseResult | null;
  fileSelection: AsyncAction;
  selectDateOrder: (dateOrder: DateOrder) => void;
  clearFile: () => void;
};

export function useImportFile(): ImportFile {
  const { files, clock } = useServices();
  const textRef = useRef("");
  const [parseResult, setParseResult] = useState<ParseResult | null>(null);

  function parseText(dateOrder?: DateOrder): void {
    setParseResult(parseImportFile({ text: textRef.current, today: getToday(clock), dateOrder }));
  }

  const fileSelection = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    try {
      if (file.byteCount > MAX_IMPORT_BYTES) {
        setParseResult({ status: "refused", cause: "tooLarge" });
        return;
      }
      textRef.current = new TextDecoder().decode(await file.readBytes());
      parseText();
    } finally {
      file.deleteCopy();
    }
  });

  return {
    parseResult,
    fileSelection,
    selectDateOrder: parseText,
    clearFile: () => setParseResult(null),
  };
}
