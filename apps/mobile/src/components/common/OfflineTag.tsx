import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "./Tag";

export function OfflineTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag icon={CloudOff} label={t("offline")} />;
}
