import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useIsEntitled } from "../../hooks/useIsEntitled";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { Screen } from "../common/Screen";
import { LinkedSheet } from "../link/LinkedSheet";
import { LinkLockedState } from "../link/LinkLockedState";
import { LinkScreen } from "../link/LinkScreen";
import { useNewLinkListener } from "../link/useNewLinkListener";
import { PartnerHomeHeader } from "./PartnerHomeHeader";
import { SharedTodayScreen } from "./SharedTodayScreen";

export function PartnerHomeScreen(): ReactNode {
  const { t } = useTranslation("partnerHome");
  const today = useToday();
  const link = useSyncState((state) => state.link);
  const isEntitled = useIsEntitled();
  const hasBeenLinked = useDeviceSetting("hasBeenLinked");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const [isLinkNew, setIsLinkNew] = useState(false);

  useNewLinkListener(() => setIsLinkNew(true));

  useEffect(() => {
    if (link && !hasBeenLinked) updateDeviceSettings({ hasBeenLinked: true });
  }, [link, hasBeenLinked, updateDeviceSettings]);

  if (!link) return <LinkScreen />;
  const name = link.trackerName;
  return (
    <>
      {isEntitled ? (
        <SharedTodayScreen key={link.id} trackerName={name} />
      ) : (
        <Screen>
          <PartnerHomeHeader title={t("title", { name })} date={today} />
          <LinkLockedState
            title={t("locked.title")}
            description={t("locked.description", { name })}
          />
        </Screen>
      )}
      {isLinkNew && <LinkedSheet link={link} onClose={() => setIsLinkNew(false)} />}
    </>
  );
}
