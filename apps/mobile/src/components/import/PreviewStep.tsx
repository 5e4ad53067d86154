import type { ImportPlan, ParsedFile } from "@twotide/import-export";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { FirstPullGate } from "../common/FirstPullGate";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { ImportFrame } from "./ImportFrame";
import { PeriodConflictCard } from "./PeriodConflictCard";
import { PreviewHeading } from "./PreviewHeading";
import { PreviewRows } from "./PreviewRows";
import { SkippedEntriesRow } from "./SkippedEntriesRow";
import { useImportPlan } from "./useImportPlan";

type PreviewStepProps = {
  parsedFile: ParsedFile;
  hasWriteFailed: boolean;
  onConfirm: (plan: ImportPlan) => void;
  onChooseFile: () => void;
};

export function PreviewStep({
  parsedFile,
  hasWriteFailed,
  onConfirm,
  onChooseFile,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const { plan, resolveConflict } = useImportPlan(parsedFile);
  // Before the first pull, the plan would overwrite values that only the server has.
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);
  const { periodConflicts } = plan.preview;
  const replacesPeriods = periodConflicts.some(({ keptDates }) => keptDates === "imported");

  const footer = hasCompletedPull && plan.hasChanges && (
    <>
      <ErrorText message={hasWriteFailed ? t("common:errors.unexpected") : undefined} />
      <Button label={t("preview.confirm")} onPress={() => onConfirm(plan)} />
    </>
  );

  return (
    <ImportFrame footer={footer}>
      <FirstPullGate>
        <PreviewHeading plan={plan} hasUsableDays={parsedFile.dayLogs.length > 0} />
        <PreviewRows plan={plan}>
          {plan.preview.skippedCount > 0 && <SkippedEntriesRow preview={plan.preview} />}
        </PreviewRows>
        {periodConflicts.length > 0 && <SectionLabel>{t("conflicts.heading")}</SectionLabel>}
        {periodConflicts.map((conflict) => (
          <PeriodConflictCard
            key={conflict.importedPeriod.startDate}
            conflict={conflict}
            onResolve={resolveConflict}
          />
        ))}
        <Text variant="secondary" color="textMuted" className="px-4 text-center">
          {replacesPeriods ? t("preview.periodsReplaced") : t("preview.storedWins")}
        </Text>
        <Button
          variant={plan.hasChanges ? "text" : "secondary"}
          size="compact"
          label={t("import.chooseAnotherFile")}
          onPress={onChooseFile}
        />
      </FirstPullGate>
    </ImportFrame>
  );
}
