import { useNavigation } from "@react-navigation/native";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import type { SheetProps } from "./SettingsRow";

export function ExportFirstButton({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  function openExport(): void {
    onClose();
    navigation.navigate("Export");
  }

  return (
    <Button
      variant="text"
      size="compact"
      icon={Upload}
      label={t("exportFirst")}
      onPress={openExport}
    />
  );
}
