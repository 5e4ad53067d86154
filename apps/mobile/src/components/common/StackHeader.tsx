import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StackHeaderProps = PropsWithChildren<{
  title?: string;
  /** Defaults to the back button. `null` removes it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}>;

/** The fixed header of a pushed screen. `title` or `children` fills its centre. */
export function StackHeader({ title, leading, trailing, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-[64px] flex-row items-center gap-2 px-4 pt-2 pb-3">
      <View className="min-w-11 flex-1 items-start">
        {leading === undefined ? (
          <IconButton icon={ChevronLeft} label={t("actions.back")} onPress={navigation.goBack} />
        ) : (
          leading
        )}
      </View>
      <View className="max-w-[62%] items-center">
        {title ? (
          <Text role="heading" variant="sectionDense" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View className="min-w-11 flex-1 items-end">{trailing}</View>
    </View>
  );
}
