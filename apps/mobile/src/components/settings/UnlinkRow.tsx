import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLinkedName } from "../../hooks/useLinkedName";
import { UnlinkSheet } from "../sharing/UnlinkSheet";
import { SheetRow } from "./SettingsRow";

export function UnlinkRow(): ReactNode {
  const { t } = useTranslation("settings");
  const name = useLinkedName();

  if (!name) return null;
  return (
    <SheetRow
      icon={Unlink}
      title={t("account.unlink", { name })}
      isDestructive
      renderSheet={(props) => <UnlinkSheet {...props} />}
    />
  );
}
