import Unlink from "lucide-react-native/icons/unlink";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { UnlinkSheet } from "./UnlinkSheet";

export function UnlinkButton(): ReactNode {
  const { t } = useTranslation("sharing");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        icon={Unlink}
        label={t("unlink.action")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <UnlinkSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
