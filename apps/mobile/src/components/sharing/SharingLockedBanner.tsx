import { useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLinkedName } from "../../hooks/useLinkedName";
import { Banner } from "../common/Banner";

export function SharingLockedBanner(): ReactNode {
  const { t } = useTranslation(["sharing", "common"]);
  const navigation = useNavigation();
  const name = useLinkedName();

  return (
    <Banner
      icon={LockKeyhole}
      message={name ? t("preview.locked", { name }) : t("invitation.locked")}
      action={{
        label: t("common:actions.seePlans"),
        onPress: () => navigation.navigate("Paywall"),
      }}
    />
  );
}
