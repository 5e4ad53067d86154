import Pause from "lucide-react-native/icons/pause";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { Banner } from "../common/Banner";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { StackHeader } from "../common/StackHeader";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { TypicalLengthFields } from "../common/TypicalLengthFields";
import { useCycleSettingsScreen } from "./useCycleSettingsScreen";

export function CycleSettingsScreen(): ReactNode {
  const { t } = useTranslation(["cycle", "common"]);
  const { formatDate } = useLocale();
  const { cycleSettings, averages, pauseStartDate, updateSettings, setPaused } =
    useCycleSettingsScreen();
  const isPaused = pauseStartDate !== undefined;

  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <SectionLabel>{t("settings.lengths")}</SectionLabel>
      <TypicalLengthFields lengths={cycleSettings} onChange={updateSettings} />
      <Text variant="secondary" color="textMuted" className="px-2">
        {averages.assumedReason
          ? t("settings.lengthsAssumed")
          : t("settings.lengthsAveraged", { avgCycle: averages.avgCycle })}
      </Text>
      <SectionLabel>{t("settings.predictions")}</SectionLabel>
      <RowGroup>
        <SwitchRow
          title={t("settings.hideFertileWindow")}
          subtitle={t("settings.hideFertileWindowDescription")}
          isOn={cycleSettings.isFertileWindowHidden}
          onChange={(isFertileWindowHidden) => updateSettings({ isFertileWindowHidden })}
        />
        <SwitchRow
          title={t("settings.pause")}
          subtitle={t("settings.pauseDescription")}
          isOn={isPaused}
          onChange={setPaused}
        />
      </RowGroup>
      {isPaused && (
        <Banner
          icon={Pause}
          tone="accentSoft"
          message={t("settings.pausedSince", { date: formatDate(pauseStartDate, "longWithYear") })}
        />
      )}
      <Text variant="caption" color="textMuted" className="px-2">
        {t("common:disclaimer")}
      </Text>
    </Screen>
  );
}
