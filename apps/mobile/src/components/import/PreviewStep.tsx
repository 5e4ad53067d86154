import type { ImportPlan, ParsedFile } from "@twotide/import-export";
import Download from "lucide-react-native/icons/download";
import FileSearch from "lucide-react-native/icons/file-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { FirstPullGate } from "../common/FirstPullGate";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { ImportFrame } from "./ImportFrame";
import { PeriodConflictCard } from "./PeriodConflictCard";
import { PreviewRows } from "./PreviewRows";
import { SkippedEntriesRow } from "./SkippedEntriesRow";
import { useImportPlan } from "./useImportPlan";

type PreviewHeadingProps = { plan: ImportPlan; hasUsableDays: boolean };

function PreviewHeading({ plan, hasUsableDays }: PreviewHeadingProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDateRange } = useLocale();
  const { source, dateRange } = plan.preview;

  if (!plan.hasChanges) {
    return (
      <IllustratedHeading
        icon={FileSearch}
        title={t("preview.nothingNewTitle")}
        description={
          hasUsableDays ? t("preview.nothingNewDescription") : t("preview.nothingUsableDescription")
        }
      />
    );
  }
  return (
    <IllustratedHeading
      icon={Download}
      title={
        source === "spreadsheet"
          ? t("preview.spreadsheetTitle")
          : t("preview.title", { source: t(`sources.${source}.name`) })
      }
      description={
        dateRange
          ? formatDateRange(dateRange.startDate, dateRange.endDate, "shortWithYear")
          : undefined
      }
    />
  );
}

type PreviewStepProps = {
  parsedFile: ParsedFile;
  hasWriteFailed: boolean;
  onConfirm: (plan: ImportPlan) => void;
  onClearFile: () => void;
};

export function PreviewStep({
  parsedFile,
  hasWriteFailed,
  onConfirm,
  onClearFile,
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
          variant="text"
          size="compact"
          label={t("import.chooseAnotherFile")}
          onPress={onClearFile}
        />
      </FirstPullGate>
    </ImportFrame>
  );
}
