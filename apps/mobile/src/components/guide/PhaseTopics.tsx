import type { Phase } from "@twotide/domain";
import Activity from "lucide-react-native/icons/activity";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import HandHeart from "lucide-react-native/icons/hand-heart";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../common/IconTile";
import { RowGroup } from "../common/RowGroup";
import { Text } from "../common/Text";

const TOPICS = [
  { topic: "body", icon: Activity },
  { topic: "mood", icon: FaceSlightlySmiling },
  { topic: "helps", icon: HandHeart },
  { topic: "unsaid", icon: MessageCircleOff },
] as const;

export function PhaseTopics({ phase }: { phase: Phase }): ReactNode {
  const { t } = useTranslation("guide");

  return (
    <RowGroup>
      {TOPICS.map(({ topic, icon }) => (
        <View key={topic} className="flex-row gap-3 border-border border-t py-3.5">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text role="heading" weight="semibold">
              {t(`topics.${topic}`)}
            </Text>
            <Text color="textMuted">{t(`phases.${phase}.${topic}`)}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
