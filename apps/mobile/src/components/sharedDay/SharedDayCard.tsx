import type { SharedDay } from "@twotide/domain";
import MoonStar from "lucide-react-native/icons/moon-star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { Card } from "../common/Card";
import { SymptomTags } from "../common/SymptomTags";
import { Text } from "../common/Text";
import { TideIllustration } from "../common/TideIllustration";
import { PhaseBar } from "./PhaseBar";
import { SharedDayHeadline } from "./SharedDayHeadline";
import { SharedFieldTiles } from "./SharedFieldTiles";

type SharedDayCardProps = {
  sharedDay: SharedDay | null;
  /** True for the cached card of an earlier day. */
  isOutdated?: boolean;
  /** The ISO instant of the fetch, for a card that could not be refreshed. */
  lastUpdatedAt?: string;
};

/** The partner's card. The tracker's preview renders the same component. */
export function SharedDayCard({
  sharedDay,
  isOutdated = false,
  lastUpdatedAt,
}: SharedDayCardProps): ReactNode {
  const { t } = useTranslation("partnerHome");
  const { formatDayAndTime } = useRecentDateFormatter();

  return (
    <Card className="gap-3.5">
      {sharedDay ? (
        <>
          <SharedDayHeadline sharedDay={sharedDay} />
          {sharedDay.phase && <PhaseBar currentPhase={sharedDay.phase} />}
          {sharedDay.symptoms && <SymptomTags symptoms={sharedDay.symptoms} isSeverityWritten />}
          <SharedFieldTiles sharedDay={sharedDay} />
        </>
      ) : (
        <View className="items-center gap-2 py-2">
          <TideIllustration icon={MoonStar} size={104} />
          <Text role="heading" variant="headline" className="pt-2 text-center">
            {isOutdated ? t("card.outdatedEmptyTitle") : t("card.emptyTitle")}
          </Text>
          <Text color="textMuted" className="text-center">
            {t("card.emptyDescription")}
          </Text>
        </View>
      )}
      {lastUpdatedAt ? (
        <Text variant="caption" color="textMuted" className="text-center">
          {t("lastUpdated", { time: formatDayAndTime(lastUpdatedAt) })}
        </Text>
      ) : null}
    </Card>
  );
}
