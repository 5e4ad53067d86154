import type { ImportPlan } from "@twotide/import-export";
import Activity from "lucide-react-native/icons/activity";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Droplet from "lucide-react-native/icons/droplet";
import Gift from "lucide-react-native/icons/gift";
import PenLine from "lucide-react-native/icons/pen-line";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

/** Counts what `plan` writes. `children` are further rows. */
export function PreviewRows({
  plan,
  children,
}: PropsWithChildren<{ plan: ImportPlan }>): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatNumber } = useLocale();
  const { preview, cycleSettingsChanges } = plan;
  const countRows = [
    { icon: Droplet, title: t("preview.periods"), count: preview.periodCount },
    { icon: CalendarDays, title: t("preview.days"), count: preview.dayCount },
    { icon: Activity, title: t("preview.symptomOrMoodDays"), count: preview.symptomOrMoodDayCount },
    { icon: PenLine, title: t("preview.notes"), count: preview.noteCount },
    { icon: Gift, title: t("preview.anniversaries"), count: preview.anniversaryCount },
  ].filter(({ count }) => count > 0);

  return (
    <RowGroup>
      {countRows.map(({ icon, title, count }) => (
        <ListRow
          key={title}
          leading={<Icon icon={icon} color="accent" />}
          title={title}
          value={formatNumber(count)}
          aria-label={`${title}, ${formatNumber(count)}`}
        />
      ))}
      {cycleSettingsChanges && (
        <ListRow
          leading={<Icon icon={SlidersHorizontal} color="accent" />}
          title={t("preview.cycleSettings")}
          value={t("preview.included")}
        />
      )}
      {children}
    </RowGroup>
  );
}
