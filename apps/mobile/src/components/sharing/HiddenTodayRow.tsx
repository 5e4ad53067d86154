import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsEntitled } from "../../hooks/useIsEntitled";
import { useLinkedName } from "../../hooks/useLinkedName";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { useHideStatus } from "./useHideStatus";

/** Renders nothing unless a linked tracker has hidden today. */
export function HiddenTodayRow(): ReactNode {
  const { t } = useTranslation("sharing");
  const name = useLinkedName();
  const status = useHideStatus();
  const isEntitled = useIsEntitled();

  if (!name || status === "shared") return null;
  if (status === "pending") {
    return (
      <ListRow
        isProminent
        leading={<IconTile icon={Clock} tone="warning" />}
        title={t("hide.pendingTitle")}
        subtitle={t("hide.pendingDescription", { name })}
      />
    );
  }
  return (
    <ListRow
      isProminent
      leading={<IconTile icon={EyeOff} tone="muted" />}
      title={t("hide.hiddenTitle")}
      subtitle={isEntitled ? t("hide.hiddenDescription", { name }) : t("hide.notice.midnight")}
    />
  );
}
