import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useSyncState } from "../../contexts/SyncContext";
import { useTheme } from "../../theme/ThemeContext";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

type FooterLinkProps = {
  label: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function FooterLink({
  label,
  isLoading = false,
  isDisabled = false,
  onPress,
}: FooterLinkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      className="min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 px-2.5"
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator color={colors.accent} />}
      <Text variant="secondary" weight="semibold" color="accent" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** `children` are FooterLinks that precede the legal ones. */
export function OfferFooter({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation("paywall");
  const navigation = useNavigation();
  const role = useSyncState((state) => state.user.role);

  return (
    <View>
      <Text variant="caption" color="textMuted" className="text-center">
        {t(`alwaysFree.${role}`)}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {children}
        <FooterLink
          label={t("terms")}
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
        <FooterLink
          label={t("privacy")}
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
      </View>
    </View>
  );
}
