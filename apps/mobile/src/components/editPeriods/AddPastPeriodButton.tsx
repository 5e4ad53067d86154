import { useNavigation } from "@react-navigation/native";
import { addDays } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCycleContext } from "../../hooks/useCycleContext";
import { Button } from "../common/Button";

/** Opens the period editor one cycle before the earliest logged start. */
export function AddPastPeriodButton(): ReactNode {
  const { t } = useTranslation("cycle");
  const navigation = useNavigation();
  const { analysis, today } = useCycleContext();
  const [firstCycle] = analysis.cycles;
  const initialDate = firstCycle
    ? addDays(firstCycle.startDate, -analysis.averages.avgCycle)
    : today;

  return (
    <Button
      label={t("addPastPeriod")}
      onPress={() => navigation.navigate("EditPeriods", { initialDate })}
    />
  );
}
