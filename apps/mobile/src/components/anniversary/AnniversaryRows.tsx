import {
  type Anniversary,
  type AnniversaryOccurrence,
  getFirstDate,
  type LocalMonth,
  listUpcomingAnniversaries,
} from "@twotide/domain";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { BottomSheet } from "../common/BottomSheet";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { AnniversaryRow } from "./AnniversaryRow";

const PREVIEW_COUNT = 3;

type AnniversaryRowsProps = {
  month: LocalMonth;
  onAdd: () => void;
  onEdit: (anniversary: Anniversary) => void;
};

/** The first anniversaries from `month` on, a row that lists all of them, and a row that adds one. */
export function AnniversaryRows({ month, onAdd, onEdit }: AnniversaryRowsProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatNumber } = useLocale();
  const anniversaries = useSyncState((state) => state.anniversaries);
  const occurrences = useMemo(
    () => listUpcomingAnniversaries(anniversaries, getFirstDate(month)),
    [anniversaries, month],
  );
  const [isListOpen, setIsListOpen] = useState(false);

  function openEditor(anniversary: Anniversary): void {
    setIsListOpen(false);
    onEdit(anniversary);
  }

  function renderRow(occurrence: AnniversaryOccurrence): ReactNode {
    return (
      <AnniversaryRow
        key={occurrence.anniversary.id}
        occurrence={occurrence}
        onPress={openEditor}
      />
    );
  }

  return (
    <>
      {occurrences.slice(0, PREVIEW_COUNT).map(renderRow)}
      {occurrences.length > PREVIEW_COUNT && (
        <ListRow
          isProminent
          leading={<IconTile icon={List} tone="muted" />}
          title={t("anniversary.all")}
          value={formatNumber(occurrences.length)}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <ListRow
        isProminent
        leading={<IconTile icon={Plus} tone="muted" />}
        title={t("anniversary.add")}
        subtitle={t("anniversary.addHint")}
        trailing={null}
        onPress={onAdd}
      />
      {isListOpen && (
        <BottomSheet title={t("anniversary.listTitle")} onClose={() => setIsListOpen(false)}>
          <RowList>{occurrences.map(renderRow)}</RowList>
        </BottomSheet>
      )}
    </>
  );
}
