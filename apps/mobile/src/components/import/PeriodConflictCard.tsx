import type { Period } from "@twotide/domain";
import type { PeriodConflict } from "@twotide/import-export";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { ListRow } from "../common/ListRow";
import { RadioMark } from "../common/OptionCard";
import { RowGroup } from "../common/RowGroup";
import type { ResolveConflict } from "./useImportPlan";

const CHOICES = ["stored", "imported"] as const;

type PeriodConflictCardProps = { conflict: PeriodConflict; onResolve: ResolveConflict };

export function PeriodConflictCard({ conflict, onResolve }: PeriodConflictCardProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDateRange } = useLocale();
  const periodsByChoice = { stored: conflict.storedPeriods, imported: [conflict.importedPeriod] };

  function formatPeriod({ startDate, lastMarkedDate }: Period): string {
    return formatDateRange(startDate, lastMarkedDate, "shortWithYear");
  }

  return (
    <RowGroup>
      {CHOICES.map((choice) => (
        <ListRow
          key={choice}
          role="radio"
          aria-checked={choice === conflict.keptDates}
          title={periodsByChoice[choice].map(formatPeriod).join("\n")}
          subtitle={t(`conflicts.${choice}`)}
          trailing={<RadioMark isSelected={choice === conflict.keptDates} />}
          onPress={() => onResolve(conflict, choice)}
        />
      ))}
    </RowGroup>
  );
}
