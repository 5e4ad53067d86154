import { countDaysBetween, type EditedRange } from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import DropletOff from "lucide-react-native/icons/droplet-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";

/** Keeps the edits of other months in view. Renders nothing without edits. */
export function EditedRangeList({ ranges }: { ranges: EditedRange[] }): ReactNode {
  const { t } = useTranslation("cycle");
  const { formatDateRange } = useLocale();

  if (ranges.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("editPeriods.changes")}</SectionLabel>
      <RowGroup>
        {ranges.map(({ kind, startDate, endDate }) => (
          <ListRow
            key={startDate}
            isProminent
            leading={
              kind === "added" ? (
                <IconTile icon={Droplet} tone="periodSoft" />
              ) : (
                <IconTile icon={DropletOff} tone="muted" />
              )
            }
            title={formatDateRange(startDate, endDate)}
            subtitle={t(`editPeriods.${kind}`, { count: countDaysBetween(startDate, endDate) + 1 })}
          />
        ))}
      </RowGroup>
    </>
  );
}
