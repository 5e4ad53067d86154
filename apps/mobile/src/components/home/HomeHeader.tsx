import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { capitalizeText } from "../../utils/capitalizeText";
import { OfflineTag } from "../common/OfflineTag";
import { SettingsButton } from "../common/SettingsButton";
import { TabHeader } from "../common/TabHeader";
import { HideTodayButton } from "../sharing/HideTodayButton";

const LONG_DATE_MIN_SCREEN_WIDTH = 390;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation("home");
  const { formatDate } = useLocale();
  const { width } = useWindowDimensions();
  const today = useToday();
  const name = useSyncState((state) => state.user.displayName);
  const isOffline = useSyncState((state) => state.connectionStatus === "offline");
  const isLinked = useSyncState((state) => state.link !== null);

  // Beside Hide today, an OfflineTag or a long date would wrap the header and move the period buttons.
  const isDateShort = isLinked && (isOffline || width < LONG_DATE_MIN_SCREEN_WIDTH);
  const date = formatDate(today, isDateShort ? "shortWithWeekday" : "longWithWeekday");
  const overline = isOffline && isLinked ? t("offlineDate", { date }) : date;

  return (
    <TabHeader overline={capitalizeText(overline)} title={t("greeting", { name })}>
      {isOffline && !isLinked && <OfflineTag />}
      <HideTodayButton />
      <SettingsButton />
    </TabHeader>
  );
}
