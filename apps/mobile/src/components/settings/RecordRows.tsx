import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "./SettingsRow";

export function RecordRows(): ReactNode {
  const { t } = useTranslation(["settings", "cycle"]);
  const navigation = useNavigation();

  return (
    <>
      <SettingsRow
        icon={SlidersHorizontal}
        title={t("cycle:settings.title")}
        onPress={() => navigation.navigate("CycleSettings")}
      />
      <SettingsRow
        icon={Download}
        title={t("records.import")}
        onPress={() => navigation.navigate("Import")}
      />
      <SettingsRow
        icon={Upload}
        title={t("records.export")}
        onPress={() => navigation.navigate("Export")}
      />
    </>
  );
}
