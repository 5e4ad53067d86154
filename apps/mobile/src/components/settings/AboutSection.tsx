import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import FileText from "lucide-react-native/icons/file-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppMark } from "../common/AppMark";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { SettingsRow } from "./SettingsRow";

export function AboutSection(): ReactNode {
  const { t } = useTranslation(["settings", "legal"]);
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel>{t("about.title")}</SectionLabel>
      <RowGroup>
        <SettingsRow
          icon={ShieldCheck}
          title={t("legal:privacy.title")}
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
        <SettingsRow
          icon={FileText}
          title={t("legal:terms.title")}
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
      </RowGroup>
      <View className="items-center gap-1 px-4 pt-4">
        <AppMark size={36} />
        <Text isLatin variant="secondary" weight="semibold" className="pt-1">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          {t("about.promise")}
        </Text>
      </View>
    </>
  );
}
