import { useNavigation } from "@react-navigation/native";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Droplet from "lucide-react-native/icons/droplet";
import Pause from "lucide-react-native/icons/pause";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useSyncState } from "../../contexts/SyncContext";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

/** Says why there is no prediction, and opens the screen that resolves `reason`. */
export function NoPredictionRow({ reason }: { reason: "empty" | "stale" | "paused" }): ReactNode {
  const { t } = useTranslation("calendar");
  const navigation = useNavigation();
  const today = useToday();
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);

  if (!hasCompletedPull) {
    return (
      <ListRow
        isProminent
        leading={<IconTile icon={CloudDownload} tone="muted" />}
        title={t("upcoming.loading")}
        onPress={() => navigation.navigate("SyncStatus")}
      />
    );
  }
  return (
    <ListRow
      isProminent
      leading={<IconTile icon={reason === "paused" ? Pause : Droplet} tone="periodSoft" />}
      title={t(`upcoming.${reason}.title`)}
      subtitle={t(`upcoming.${reason}.description`)}
      onPress={() => {
        if (reason === "paused") navigation.navigate("CycleSettings");
        else navigation.navigate("EditPeriods", { initialDate: today });
      }}
    />
  );
}
