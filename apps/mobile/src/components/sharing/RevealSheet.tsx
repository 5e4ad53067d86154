import { buildSharedDay, type SharingSettings, sliceDayLogs } from "@twotide/domain";
import Eye from "lucide-react-native/icons/eye";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Text } from "../common/Text";
import { ICON_BY_CATEGORY } from "../sharedDay/categoryIcons";
import { SharedFieldTiles } from "../sharedDay/SharedFieldTiles";
import { useHideStatus } from "./useHideStatus";

const ALL_SWITCHES_OFF: SharingSettings = {
  cycle: false,
  symptoms: false,
  mood: false,
  sleep: false,
  cravings: false,
  gynecology: false,
  notes: false,
  hiddenDates: [],
};

type RevealSheetProps = { category: "gynecology" | "notes"; onClose: () => void };

/** Shows what switching `category` on would reveal today, and switches it on when confirmed. */
export function RevealSheet({ category, onClose }: RevealSheetProps): ReactNode {
  const { t } = useTranslation("sharing");
  const { enableSharing, syncChanges } = useSyncStore();
  const today = useToday();
  const hideStatus = useHideStatus();
  const dayLogs = useSyncState((state) => state.dayLogs);
  const cycleSettings = useSyncState((state) => state.cycleSettings);

  // Another device may have added to today's log since the last pull.
  useEffect(() => void syncChanges(), [syncChanges]);

  const revealedDay = buildSharedDay({
    dayLogs: sliceDayLogs(dayLogs, today, today),
    cycleSettings,
    sharingSettings: { ...ALL_SWITCHES_OFF, [category]: true },
    linkedAt: today,
    today,
  });

  return (
    <ConfirmSheet
      title={t(`reveal.title.${category}`)}
      consequences={[
        { icon: Eye, text: t("reveal.consequence") },
        ...(revealedDay ? [] : [{ icon: ICON_BY_CATEGORY[category], text: t("reveal.empty") }]),
      ]}
      confirmLabel={t("reveal.confirm")}
      onConfirm={() => enableSharing(category)}
      onClose={onClose}
    >
      {revealedDay && (
        <View className="gap-2">
          <Text variant="secondary" weight="semibold" color="textMuted">
            {hideStatus === "shared" ? t("reveal.today") : t("reveal.hidden")}
          </Text>
          <SharedFieldTiles sharedDay={revealedDay} />
        </View>
      )}
    </ConfirmSheet>
  );
}
