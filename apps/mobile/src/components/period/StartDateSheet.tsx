import { countDaysBetween, type LocalDate } from "@twotide/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DatePicker } from "../common/DatePicker";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";

type StartDateSheetProps = {
  suggestedStartDate: LocalDate;
  minStartDate: LocalDate;
  endDate: LocalDate;
  onSave: (startDate: LocalDate, endDate: LocalDate) => void;
  onClose: () => void;
};

export function StartDateSheet({
  suggestedStartDate,
  minStartDate,
  endDate,
  onSave,
  onClose,
}: StartDateSheetProps): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const { formatDateRange } = useLocale();
  const [startDate, setStartDate] = useState(suggestedStartDate);
  const rangeLabel = t("period.startDate.range", {
    range: formatDateRange(startDate, endDate),
    length: t("common:dayCount", { count: countDaysBetween(startDate, endDate) + 1 }),
  });

  return (
    <BottomSheet title={t("period.startDate.title")} onClose={onClose}>
      <Text color="textMuted">{t("period.startDate.description")}</Text>
      <DatePicker
        value={startDate}
        minDate={minStartDate}
        maxDate={endDate}
        selectedTone="period"
        onSelect={setStartDate}
      />
      <View aria-live="polite" className="items-center">
        <Tag tone="periodSoft" label={rangeLabel} />
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t("common:actions.cancel")} onPress={onClose} />
        <Button label={t("common:actions.save")} onPress={() => onSave(startDate, endDate)} />
      </ButtonRow>
    </BottomSheet>
  );
}
