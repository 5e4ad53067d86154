import { useNavigation } from "@react-navigation/native";
import Close from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";

export function PaywallHeader({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-3 px-4 pt-2 pb-1">
      <IconButton icon={Close} label={t("actions.close")} onPress={navigation.goBack} />
      <View className="flex-1 items-end">{children}</View>
    </View>
  );
}
