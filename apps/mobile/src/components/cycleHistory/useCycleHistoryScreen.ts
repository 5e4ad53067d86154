import { useNavigation } from "@react-navigation/native";
import {
  buildCycleHistory,
  type CycleHistory,
  type CycleHistoryEntry,
  type LocalDate,
} from "@twotide/domain";
import { useMemo, useState } from "react";

import { useCycleContext } from "../../hooks/useCycleContext";

type CycleHistoryScreenModel = CycleHistory & {
  selectedEntry: CycleHistoryEntry | undefined;
  selectCycle: (startDate: LocalDate | null) => void;
  editPeriod: (startDate: LocalDate) => void;
};

export function useCycleHistoryScreen(): CycleHistoryScreenModel {
  const navigation = useNavigation();
  const cycleContext = useCycleContext();
  const history = useMemo(() => buildCycleHistory(cycleContext), [cycleContext]);
  const [selectedStartDate, setSelectedStartDate] = useState<LocalDate | null>(null);

  return {
    ...history,
    selectedEntry: history.entries.find(({ cycle }) => cycle.startDate === selectedStartDate),
    selectCycle: setSelectedStartDate,
    editPeriod(startDate) {
      setSelectedStartDate(null);
      navigation.navigate("EditPeriods", { initialDate: startDate });
    },
  };
}
