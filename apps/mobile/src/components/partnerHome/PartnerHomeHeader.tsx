import type { LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { OfflineTag } from "../common/OfflineTag";
import { SettingsButton } from "../common/SettingsButton";
import { TabHeader } from "../common/TabHeader";

type PartnerHomeHeaderProps = { title: string; date: LocalDate; isOffline?: boolean };

export function PartnerHomeHeader({
  title,
  date,
  isOffline = false,
}: PartnerHomeHeaderProps): ReactNode {
  const { formatDate } = useLocale();
  return (
    <TabHeader title={title} overline={capitalizeText(formatDate(date, "longWithWeekday"))}>
      {isOffline && <OfflineTag />}
      <SettingsButton />
    </TabHeader>
  );
}
