import type { SharedDay } from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { joinLabels } from "../../utils/joinLabels";
import { MoodFace } from "../common/MoodFace";
import { Text } from "../common/Text";
import { TideIllustration } from "../common/TideIllustration";

const PICTURE_SIZE = 64;
/** Fits the longest word of a headline. Large text moves below the picture to keep this width. */
const MIN_TEXT_WIDTH = 120;

/** The first shared fact of mood, phase and period nearness is the headline; the rest follow it. */
export function SharedDayHeadline({ sharedDay }: { sharedDay: SharedDay }): ReactNode {
  const { t } = useTranslation(["partnerHome", "records"]);
  const { mood, phase, periodDay, isPeriodNear } = sharedDay;
  const { fontScale } = useWindowDimensions();
  const isPeriod = phase === "menstrual";

  const phaseLabel = phase && t(`card.phases.${phase}`);
  const [headline = t("card.genericTitle"), ...details] = [
    mood && t(`card.moods.${mood}`),
    periodDay ? t("records:periodDay", { day: periodDay }) : phaseLabel,
    isPeriodNear && !isPeriod ? t("card.periodNear") : undefined,
  ].filter(Boolean);

  return (
    <View className="flex-row flex-wrap items-center gap-3.5">
      {mood ? (
        <MoodFace mood={mood} size={PICTURE_SIZE} tone={isPeriod ? "periodSoft" : undefined} />
      ) : (
        <TideIllustration icon={isPeriod ? Droplet : Sun} size={PICTURE_SIZE} />
      )}
      <View className="max-w-full grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <Text role="heading" variant="headline">
          {headline}
        </Text>
        {details.length > 0 && <Text color="textMuted">{joinLabels(details)}</Text>}
      </View>
    </View>
  );
}
