import { getPeriodButtonState, type PeriodAction } from "@twotide/domain";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Droplet from "lucide-react-native/icons/droplet";
import DropletOff from "lucide-react-native/icons/droplet-off";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { getToday, useToday } from "../../contexts/ClockContext";
import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Button } from "../common/Button";
import { PeriodQuestionSheet } from "../period/PeriodQuestionSheet";
import { usePeriodActions } from "../period/usePeriodActions";

const BUTTONS: { action: PeriodAction; icon: LucideIcon }[] = [
  { action: "start", icon: Droplet },
  { action: "ongoing", icon: WavesHorizontal },
  { action: "end", icon: DropletOff },
];

const ICON_MIN_SCREEN_WIDTH = 350;

export function PeriodButtons(): ReactNode {
  const { t } = useTranslation("records");
  const { clock } = useServices();
  const hasRoomForIcons = useWindowDimensions().width >= ICON_MIN_SCREEN_WIDTH;
  const periodActions = usePeriodActions();
  const { loggedActions, suggestedAction } = getPeriodButtonState({
    sortedDayLogs: useSyncState((state) => state.dayLogs),
    analysis: useCycleAnalysis(),
    date: useToday(),
  });

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {BUTTONS.map(({ action, icon }) => {
        const isLogged = loggedActions.includes(action);
        const unloggedVariant = action === suggestedAction ? "period" : "periodSoft";
        const unloggedIcon = hasRoomForIcons ? icon : undefined;
        return (
          <Button
            key={action}
            size="compact"
            variant={isLogged ? "periodOutline" : unloggedVariant}
            icon={isLogged ? Check : unloggedIcon}
            label={t(`periodFlags.${action}`)}
            isSelected={isLogged}
            className="!px-1 min-w-[28%] grow"
            onPress={() => periodActions.logAction(action, getToday(clock))}
          />
        );
      })}
      <PeriodQuestionSheet periodActions={periodActions} />
    </View>
  );
}
