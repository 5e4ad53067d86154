import type { Link } from "@twotide/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../common/Avatar";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

type LinkedSheetProps = { link: Link; onClose: () => void };

export function LinkedSheet({ link, onClose }: LinkedSheetProps): ReactNode {
  const { t } = useTranslation(["partnerHome", "common"]);
  const name = link.trackerName;

  return (
    <BottomSheet onClose={onClose}>
      <View className="flex-row items-center justify-center">
        <Avatar name={name} userRole="tracker" size={56} />
        <View className="-ml-3 rounded-full bg-surface p-1">
          <Avatar name={link.partnerName} userRole="partner" size={56} />
        </View>
      </View>
      <View className="gap-2 pb-1">
        <Text role="heading" variant="title" className="text-center">
          {t("link.successTitle", { name })}
        </Text>
        <Text color="textMuted" className="text-center">
          {t("link.successDescription", { name })}
        </Text>
      </View>
      <Button label={t("common:actions.continue")} onPress={onClose} />
    </BottomSheet>
  );
}
