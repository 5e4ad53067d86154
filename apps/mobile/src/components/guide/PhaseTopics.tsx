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
        <View key={topic} className="gap-2 border-border border-t py-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text role="heading" variant="section" className="flex-1">
              {t(`topics.${topic}`)}
            </Text>
          </View>
          <Text color="textMuted">{t(`phases.${phase}.${topic}`)}</Text>
        </View>
      ))}
    </RowGroup>
  );
}
