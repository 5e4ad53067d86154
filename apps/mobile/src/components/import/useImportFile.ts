import {
  type DateOrder,
  decodeImportFile,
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
  /** Changes with each chosen file. */
  fileKey: number;
  fileSelection: AsyncAction;
  selectDateOrder: (dateOrder: DateOrder) => void;
};

export function useImportFile(): ImportFile {
  const { files, clock } = useServices();
  const textRef = useRef("");
  const [parseResult, setParseResult] = useState<ParseResult | null>(null);
  const [fileKey, setFileKey] = useState(0);

  function parseText(dateOrder?: DateOrder): void {
    setParseResult(parseImportFile({ text: textRef.current, today: getToday(clock), dateOrder }));
  }

  const fileSelection = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    setParseResult(null);
    setFileKey(fileKey + 1);
    try {
      if (file.byteCount > MAX_IMPORT_BYTES) {
        setParseResult({ status: "refused", cause: "tooLarge" });
        return;
      }
      textRef.current = decodeImportFile(await file.readBytes());
      parseText();
    } finally {
      file.deleteCopy();
    }
  });

  return { parseResult, fileKey, fileSelection, selectDateOrder: parseText };
}
