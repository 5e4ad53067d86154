import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { CycleOverview } from "./CycleOverview";
import { PeriodButtons } from "./PeriodButtons";
import type { HomeStatus } from "./useHomeStatus";

export function CycleCard({ status }: { status: HomeStatus }): ReactNode {
  const { t } = useTranslation(["home", "records"]);

  return (
    <Card className="gap-1.5">
      {/* The empty row keeps its height, so the first Start does not move the buttons. */}
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {"prediction" in status && (
          <>
            <Tag
              tone={status.kind === "period" ? "periodSoft" : "accentSoft"}
              label={t("dayAndPhase", {
                day: status.cycleDay,
                phase: t(`records:phases.${status.phase}`),
              })}
            />
            <Text variant="secondary" weight="medium" color="textMuted" className="max-w-full">
              {t(status.prediction.assumedReason ? "assumedLength" : "averageLength", {
                length: status.prediction.avgCycle,
              })}
            </Text>
          </>
        )}
      </View>
      <View className="-mx-2 items-center">
        <CycleOverview status={status} />
      </View>
      <PeriodButtons />
    </Card>
  );
}
