import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import LogIn from "lucide-react-native/icons/log-in";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useSession } from "../../contexts/SessionContext";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { StepHeading } from "../common/StepHeading";
import { Text } from "../common/Text";
import { TideScene } from "../common/TideScene";
import { LanguageButton } from "./LanguageButton";
import { LegalLink } from "./LegalLink";
import { ProviderSignIn } from "./ProviderSignIn";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const notice = useStore(useSession().state, (state) =>
    state.status === "signedOut" ? state.notice : null,
  );

  return (
    <View className="flex-1 bg-accentSoft" style={{ paddingTop: insets.top }}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="flex-row items-center justify-between gap-3 pt-2 pr-4 pb-3 pl-6">
          <Text variant="titleDense" isLatin>
            {t("appName")}
          </Text>
          <LanguageButton />
        </View>
        <View className="min-h-[140px] grow justify-end">
          <TideScene className="max-h-[280px] grow" hasWavyEdge />
        </View>
        <View
          className="-mt-px bg-background px-4 pt-3"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <StepHeading title={t("welcome.title")}>{t("welcome.subtitle")}</StepHeading>
          <View className="gap-3 px-2 pt-5 pb-4">
            {notice === "sessionEnded" && (
              <Banner icon={LogIn} message={t("welcome.sessionEnded")} />
            )}
            {notice === "accountDeleted" && (
              <Banner icon={Check} tone="accentSoft" message={t("welcome.accountDeleted")} />
            )}
            <Button
              icon={Mail}
              label={t("welcome.continueWith.email")}
              onPress={() => navigation.navigate("Email")}
            />
            <ProviderSignIn />
          </View>
          <Text variant="caption" color="textMuted" className="-mb-1 text-center">
            {t("welcome.agreement")}
          </Text>
          <View className="flex-row flex-wrap justify-center">
            <LegalLink document="terms" />
            <LegalLink document="privacy" />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
