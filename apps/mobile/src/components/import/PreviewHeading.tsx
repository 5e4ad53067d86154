import type { ImportPlan } from "@twotide/import-export";
import Download from "lucide-react-native/icons/download";
import FileSearch from "lucide-react-native/icons/file-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { IllustratedHeading } from "../common/IllustratedHeading";

type PreviewHeadingProps = { plan: ImportPlan; hasUsableDays: boolean };

export function PreviewHeading({ plan, hasUsableDays }: PreviewHeadingProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDateRange } = useLocale();
  const { source, dateRange, periodConflicts } = plan.preview;

  if (!plan.hasChanges && periodConflicts.length === 0) {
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
          : t("preview.noNewDays")
      }
    />
  );
}
