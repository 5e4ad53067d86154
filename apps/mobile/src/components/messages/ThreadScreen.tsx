import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Thread } from "./Thread";
import { ThreadHeader } from "./ThreadHeader";

/** The tracker's thread, pushed from Home or the Partner tab. */
export function ThreadScreen({ navigation, route }: ScreenProps<"Thread">): ReactNode {
  const { t } = useTranslation(["messages", "common"]);
  const backButton = (
    <IconButton icon={ChevronLeft} label={t("common:actions.back")} onPress={navigation.goBack} />
  );

  return (
    <Thread
      header={<ThreadHeader leading={backButton} />}
      initialOpenerId={route.params.openerId}
      linkButton={
        <Button
          label={t("unlinked.action.tracker")}
          onPress={() => navigation.popTo("TrackerTabs", { screen: "Partner" })}
        />
      }
    />
  );
}
