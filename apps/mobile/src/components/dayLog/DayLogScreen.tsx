import type { LocalDate } from "@twotide/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import type { ScreenProps } from "../../navigation/routes";
import { Banner } from "../common/Banner";
import { Screen } from "../common/Screen";
import { DayLogForm } from "./DayLogForm";
import { DayLogHeader } from "./DayLogHeader";
import { WeekStrip } from "./WeekStrip";

export function DayLogScreen({ route, navigation }: ScreenProps<"DayLog">): ReactNode {
  const { t } = useTranslation();
  const syncStore = useSyncStore();
  const hasStorageFailure = useSyncState((state) => state.hasStorageFailure);
  const { date } = route.params;

  function selectDate(selectedDate: LocalDate): void {
    navigation.setParams({ date: selectedDate });
  }

  return (
    <Screen header={<DayLogHeader date={date} onSelectDate={selectDate} />}>
      <WeekStrip selectedDate={date} onSelect={selectDate} />
      {hasStorageFailure && (
        <Banner
          icon={CircleAlert}
          message={t("errors.storage")}
          action={{ label: t("actions.retry"), onPress: syncStore.syncChanges }}
        />
      )}
      <DayLogForm key={date} date={date} />
    </Screen>
  );
}
