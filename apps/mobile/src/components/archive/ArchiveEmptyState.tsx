import { useNavigation } from "@react-navigation/native";
import type { SearchCategory } from "@twotide/domain";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

type ArchiveEmptyStateProps = { category: SearchCategory | null; onClearCategory: () => void };

export function ArchiveEmptyState({
  category,
  onClearCategory,
}: ArchiveEmptyStateProps): ReactNode {
  const { t } = useTranslation(["archive", "records"]);
  const { clock } = useServices();
  const navigation = useNavigation();
  const hasLogs = useSyncState((state) => state.dayLogs.length > 0);

  if (!hasLogs) {
    return (
      <EmptyState icon={NotebookPen} title={t("empty.title")} description={t("empty.description")}>
        <Button
          label={t("empty.action")}
          onPress={() => navigation.navigate("DayLog", { date: getToday(clock) })}
        />
      </EmptyState>
    );
  }

  const description = category
    ? t("noResults.inCategory", { category: t(`records:categories.${category}`) })
    : t("noResults.description");
  return (
    <EmptyState icon={Search} title={t("noResults.title")} description={description}>
      {category && (
        <Button variant="secondary" label={t("noResults.searchAll")} onPress={onClearCategory} />
      )}
    </EmptyState>
  );
}
