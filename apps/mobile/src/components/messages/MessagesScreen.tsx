import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Thread } from "./Thread";
import { ThreadHeader } from "./ThreadHeader";

/** The partner's Messages tab. */
export function MessagesScreen(): ReactNode {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();

  return (
    <Thread
      header={<ThreadHeader />}
      linkButton={
        <Button
          label={t("unlinked.action.partner")}
          onPress={() => navigation.navigate("PartnerTabs", { screen: "Today" })}
        />
      }
    />
  );
}
