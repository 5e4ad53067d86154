import { isLeapDay, type LocalDate } from "@twotide/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { DatePicker } from "../common/DatePicker";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { Text } from "../common/Text";

type AnniversaryDateFieldProps = { date: LocalDate; onChange: (date: LocalDate) => void };

export function AnniversaryDateField({ date, onChange }: AnniversaryDateFieldProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    setIsPickerOpen(false);
  }

  return (
    <View>
      <RowList>
        <ListRow
          isProminent
          aria-expanded={isPickerOpen}
          leading={<IconTile icon={Repeat} />}
          title={formatDate(date, "long")}
          subtitle={t("anniversary.everyYear")}
          trailing={
            <Icon icon={isPickerOpen ? ChevronUp : ChevronDown} size={18} color="textMuted" />
          }
          onPress={togglePicker}
        />
      </RowList>
      {isLeapDay(date) && (
        <Text variant="secondary" color="textMuted">
          {t("anniversary.leapDayNote")}
        </Text>
      )}
      {isPickerOpen && <DatePicker value={date} onSelect={selectDate} />}
    </View>
  );
}
