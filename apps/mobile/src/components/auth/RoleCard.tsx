import type { Role } from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import HandHeart from "lucide-react-native/icons/hand-heart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { OptionCard, RadioMark } from "../common/OptionCard";
import { Text } from "../common/Text";
import { TideIllustration } from "../common/TideIllustration";

const MIN_REGULAR_SCREEN_WIDTH = 360;
const ICON_BY_ROLE = { tracker: Droplet, partner: HandHeart };

type RoleCardProps = { role: Role; isSelected: boolean; onPress: () => void };

export function RoleCard({ role, isSelected, onPress }: RoleCardProps): ReactNode {
  const { t } = useTranslation("auth");
  const isNarrowScreen = useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
  const title = t(`account.roles.${role}.title`);
  const description = t(`account.roles.${role}.description`);

  return (
    <OptionCard label={title} hint={description} isSelected={isSelected} onPress={onPress}>
      <TideIllustration icon={ICON_BY_ROLE[role]} size={isNarrowScreen ? 48 : 72} />
      <View className="flex-1 gap-0.5">
        <Text variant="section">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </View>
      <RadioMark isSelected={isSelected} />
    </OptionCard>
  );
}
