import type { DateOrder, DateOrderQuestion } from "@twotide/import-export";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { ImportFrame } from "./ImportFrame";

type DateOrderStepProps = { question: DateOrderQuestion; onSelect: (order: DateOrder) => void };

export function DateOrderStep({ question, onSelect }: DateOrderStepProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDate } = useLocale();
  const { value, line, readings } = question;

  return (
    <ImportFrame>
      <IllustratedHeading
        icon={CalendarSearch}
        title={t("dateOrder.title", { value })}
        description={t("dateOrder.description", { line })}
      />
      <RowGroup>
        {readings.map(({ order, date }) => (
          <ListRow
            key={order}
            isProminent
            title={formatDate(date, "longWithYear")}
            subtitle={t(`dateOrder.${order}`)}
            onPress={() => onSelect(order)}
          />
        ))}
      </RowGroup>
    </ImportFrame>
  );
}
