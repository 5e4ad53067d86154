import CalendarDays from "lucide-react-native/icons/calendar-days";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";

/** An import can queue thousands of days. The rest are counted in one row. */
const MAX_LISTED_DATE_COUNT = 14;

export function PendingChangeList(): ReactNode {
  const { t } = useTranslation(["sync", "records"]);
  const { formatDate, formatNumber } = useLocale();
  const pendingCount = useSyncState((state) => state.pendingEditCount);
  const pendingDates = useSyncState((state) => state.pendingDates);
  const hiddenDates = useSyncState((state) => state.pendingHiddenDates);
  const categories = useSyncState((state) => state.pendingRestrictions);

  if (pendingCount === 0) return null;

  const restrictionTitles = [
    ...hiddenDates.map((date) => t("pendingHide", { date: formatDate(date, "long") })),
    ...categories.map((category) =>
      t("pendingRestriction", { category: t(`records:categories.${category}`) }),
    ),
  ];
  const listedDates = pendingDates.slice(-MAX_LISTED_DATE_COUNT).reverse();
  const otherCount = pendingCount - restrictionTitles.length - listedDates.length;

  return (
    <>
      <SectionLabel>{t("pendingHeading")}</SectionLabel>
      <RowGroup>
        {restrictionTitles.map((title) => (
          <ListRow
            key={title}
            title={title}
            subtitle={t("sentFirst")}
            leading={<Icon icon={EyeOff} color="accent" />}
          />
        ))}
        {listedDates.map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, "longWithYear")}
            leading={<Icon icon={CalendarDays} color="accent" />}
          />
        ))}
        {otherCount > 0 && (
          <ListRow
            title={t("otherChanges")}
            value={formatNumber(otherCount)}
            leading={<Icon icon={Ellipsis} color="accent" />}
          />
        )}
      </RowGroup>
    </>
  );
}
