import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CirclePause from "lucide-react-native/icons/circle-pause";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import type { HomeStatus } from "./useHomeStatus";

type NextStep = {
  id: "addPeriod" | "import" | "late" | "stale" | "pause" | "resume";
  statusKind: HomeStatus["kind"];
  icon: LucideIcon;
  routeName: "EditPeriods" | "Import" | "CycleSettings";
};

const NEXT_STEPS: NextStep[] = [
  { id: "addPeriod", statusKind: "empty", icon: CalendarPlus, routeName: "EditPeriods" },
  { id: "import", statusKind: "empty", icon: Download, routeName: "Import" },
  { id: "late", statusKind: "late", icon: CalendarPlus, routeName: "EditPeriods" },
  { id: "stale", statusKind: "stale", icon: CalendarPlus, routeName: "EditPeriods" },
  { id: "pause", statusKind: "stale", icon: CirclePause, routeName: "CycleSettings" },
  { id: "resume", statusKind: "paused", icon: CirclePlay, routeName: "CycleSettings" },
];

export function NextStepRows({ status }: { status: HomeStatus }): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const today = useToday();

  function openRoute(routeName: NextStep["routeName"]): void {
    if (routeName === "EditPeriods") navigation.navigate(routeName, { initialDate: today });
    else navigation.navigate(routeName);
  }

  return NEXT_STEPS.filter(({ statusKind }) => statusKind === status.kind).map((step) => (
    <ListRow
      key={step.id}
      isProminent
      title={t(`steps.${step.id}.title`)}
      subtitle={t(`steps.${step.id}.subtitle`)}
      leading={<IconTile icon={step.icon} />}
      onPress={() => openRoute(step.routeName)}
    />
  ));
}
