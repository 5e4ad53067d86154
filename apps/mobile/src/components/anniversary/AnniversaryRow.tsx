import type { Anniversary, AnniversaryOccurrence } from "@twotide/domain";
import Gift from "lucide-react-native/icons/gift";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

type AnniversaryRowProps = {
  occurrence: AnniversaryOccurrence;
  onPress: (anniversary: Anniversary) => void;
};

export function AnniversaryRow({ occurrence, onPress }: AnniversaryRowProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useLocale();

  return (
    <ListRow
      isProminent
      leading={<IconTile icon={Gift} />}
      title={occurrence.anniversary.title}
      subtitle={t("anniversary.everyYear")}
      value={formatDate(occurrence.date, "short")}
      trailing={null}
      onPress={() => onPress(occurrence.anniversary)}
    />
  );
}
