import type { LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Text } from "./Text";

type SameOrNewPeriodSheetProps = {
  nearbyStartDate: LocalDate;
  onSamePeriod: () => void;
  onNewPeriod: () => void;
  onClose: () => void;
};

export function SameOrNewPeriodSheet({
  nearbyStartDate,
  onSamePeriod,
  onNewPeriod,
  onClose,
}: SameOrNewPeriodSheetProps): ReactNode {
  const { t } = useTranslation("home");
  const { formatDate } = useLocale();

  return (
    <BottomSheet title={t("period.sameOrNew.title")} onClose={onClose}>
      <Text color="textMuted">
        {t("period.sameOrNew.description", { date: formatDate(nearbyStartDate, "long") })}
      </Text>
      <ButtonRow>
        <Button variant="secondary" label={t("period.sameOrNew.new")} onPress={onNewPeriod} />
        <Button label={t("period.sameOrNew.same")} onPress={onSamePeriod} />
      </ButtonRow>
    </BottomSheet>
  );
}
