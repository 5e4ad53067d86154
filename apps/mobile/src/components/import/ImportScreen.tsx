import type { ReactNode } from "react";

import { useSyncOnMount } from "../../hooks/useSyncOnMount";
import { DateOrderStep } from "./DateOrderStep";
import { DoneStep } from "./DoneStep";
import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { SelectFileStep } from "./SelectFileStep";
import { useImportFile } from "./useImportFile";
import { useImportWrite } from "./useImportWrite";

export function ImportScreen(): ReactNode {
  useSyncOnMount();
  const { parseResult, fileKey, fileSelection, selectDateOrder } = useImportFile();
  const { writePlan, isWriting, progress, writtenPlan, hasFailed } = useImportWrite();

  if (writtenPlan) return <DoneStep plan={writtenPlan} />;
  if (isWriting) return <ProgressStep progress={progress} />;
  if (parseResult?.status === "parsed") {
    return (
      <PreviewStep
        key={fileKey}
        parsedFile={parseResult}
        hasWriteFailed={hasFailed}
        onConfirm={writePlan}
        onChooseFile={fileSelection.runAction}
      />
    );
  }
  if (parseResult?.status === "needsDateOrder") {
    return <DateOrderStep question={parseResult} onSelect={selectDateOrder} />;
  }
  // The key scrolls a new refusal into view.
  return <SelectFileStep key={fileKey} refusal={parseResult} fileSelection={fileSelection} />;
}
