import type { Anniversary, MarkedDay } from "@twotide/domain";
import Gift from "lucide-react-native/icons/gift";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { AnniversaryRow } from "../anniversary/AnniversaryRow";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { RowList } from "../common/RowGroup";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";

type FutureDaySheetProps = {
  day: MarkedDay;
  onAddAnniversary: () => void;
  onEditAnniversary: (anniversary: Anniversary) => void;
  onClose: () => void;
};

export function FutureDaySheet({
  day: { date, state, anniversaries },
  onAddAnniversary,
  onEditAnniversary,
  onClose,
}: FutureDaySheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useLocale();
  const hasEstimate = state !== "none";

  return (
    <BottomSheet title={capitalizeText(formatDate(date, "longWithWeekday"))} onClose={onClose}>
      {hasEstimate && (
        <View className="items-start">
          <Tag
            label={t(`states.${state}`)}
            tone={state === "predicted" ? "predicted" : "fertile"}
          />
        </View>
      )}
      <Text color="textMuted">{t("futureDay")}</Text>
      {anniversaries.length > 0 && (
        <RowList>
          {anniversaries.map((anniversary) => (
            <AnniversaryRow
              key={anniversary.id}
              occurrence={{ date, anniversary }}
              onPress={onEditAnniversary}
            />
          ))}
        </RowList>
      )}
      <Button
        variant="secondary"
        icon={Gift}
        label={t("anniversary.add")}
        onPress={onAddAnniversary}
      />
      {hasEstimate && (
        <Text variant="caption" color="textMuted">
          {t("common:disclaimer")}
        </Text>
      )}
    </BottomSheet>
  );
}
