import { ANY_DAY_SUGGESTION_IDS } from "@twotide/domain";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import HandHeart from "lucide-react-native/icons/hand-heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn, ZoomIn } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useLinkedName } from "../../hooks/useLinkedName";
import { useTheme } from "../../theme/ThemeContext";
import { ANIMATION_DURATION_MS } from "../../theme/tokens";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Icon } from "../common/Icon";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { type SuggestionCardProps, useSuggestionCard } from "./useSuggestionCard";

function TideBackground(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 h-24">
      <Svg width="100%" height="100%" viewBox="0 0 360 96" preserveAspectRatio="none">
        <Path d="M0 20Q90 56 190 18T360 14V96H0z" fill={colors.onAccent} opacity={0.05} />
        <Path d="M0 52Q80 26 180 52T360 48V96H0z" fill={colors.onAccent} opacity={0.06} />
      </Svg>
    </View>
  );
}

function DoneMark(): ReactNode {
  const { t } = useTranslation("partnerHome");
  const name = useLinkedName();
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-2.5">
      <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
        <View className="h-9 w-9 items-center justify-center rounded-full bg-onAccent">
          <Icon icon={Check} color="accent" />
        </View>
      </Animated.View>
      <View className="shrink">
        <Text variant="label" weight="semibold" color="onAccent">
          {t("coaching.done")}
        </Text>
        <Text variant="caption" color="onAccent">
          {t("coaching.doneDescription", { name })}
        </Text>
      </View>
    </View>
  );
}

export function SuggestionCard(props: SuggestionCardProps): ReactNode {
  const { t } = useTranslation(["partnerHome", "coaching"]);
  const { suggestionId, isDone, hasFailed, markDone, showNextSuggestion } =
    useSuggestionCard(props);
  const isForAnyDay = ANY_DAY_SUGGESTION_IDS.some((id) => id === suggestionId);

  return (
    <View className="gap-2 overflow-hidden rounded-card bg-accent p-5">
      <TideBackground />
      <View className="flex-row items-center gap-1.5">
        <Icon icon={HandHeart} size={16} color="onAccent" />
        <Text variant="secondary" weight="semibold" color="onAccent" className="shrink">
          {isForAnyDay ? t("coaching.anyDayTitle") : t("coaching.title")}
        </Text>
      </View>
      <Animated.View key={suggestionId} entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
        <Text role="heading" variant="headline" color="onAccent">
          {t(`coaching:suggestions.${suggestionId}.title`)}
        </Text>
        <Text color="onAccent" className="py-2">
          {t(`coaching:suggestions.${suggestionId}.reason`)}
        </Text>
      </Animated.View>
      {hasFailed && (
        <View className="items-start pb-1">
          <Tag tone="warning" icon={CircleAlert} label={t("coaching.notSent")} />
        </View>
      )}
      <ButtonRow>
        {isDone ? (
          <DoneMark />
        ) : (
          <Button
            variant="onAccent"
            icon={Check}
            label={t("coaching.markDone")}
            onPress={markDone}
          />
        )}
        <Button variant="onAccentOutline" label={t("coaching.next")} onPress={showNextSuggestion} />
      </ButtonRow>
    </View>
  );
}
