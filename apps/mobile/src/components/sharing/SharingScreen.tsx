import { SHARING_CATEGORIES } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useIsEntitled } from "../../hooks/useIsEntitled";
import { usePolling } from "../../hooks/usePolling";
import { OfflineTag } from "../common/OfflineTag";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { TabHeader } from "../common/TabHeader";
import { useShowToast } from "../common/ToastProvider";
import { useNewLinkListener } from "../link/useNewLinkListener";
import { HideTodayButton } from "./HideTodayButton";
import { InvitationCard } from "./InvitationCard";
import { LinkedPartnerCard } from "./LinkedPartnerCard";
import { PartnerPreview } from "./PartnerPreview";
import { SharingLockedBanner } from "./SharingLockedBanner";
import { SharingSwitch } from "./SharingSwitch";
import { UnlinkButton } from "./UnlinkButton";

/** The tracker's Partner tab. */
export function SharingScreen(): ReactNode {
  const { t } = useTranslation(["sharing", "common"]);
  const showToast = useShowToast();
  const link = useSyncState((state) => state.link);
  const isOffline = useSyncState((state) => state.connectionStatus === "offline");
  const isEntitled = useIsEntitled();

  // Another device can change a switch, and the partner can subscribe or unlink.
  usePolling(useSyncStore().syncChanges);
  useNewLinkListener(({ partnerName }) => {
    showToast({ message: t("invitation.joined", { name: partnerName }) });
  });

  return (
    <Screen>
      <TabHeader title={t("common:tabs.partner")}>
        {isOffline && <OfflineTag />}
        <HideTodayButton />
      </TabHeader>
      {!isEntitled && <SharingLockedBanner />}
      {link ? <LinkedPartnerCard link={link} /> : <InvitationCard />}
      {link && isEntitled && <PartnerPreview partnerName={link.partnerName} />}
      <SectionLabel>
        {link ? t("switches.linkedTitle", { name: link.partnerName }) : t("switches.unlinkedTitle")}
      </SectionLabel>
      <RowGroup>
        {SHARING_CATEGORIES.map((category) => (
          <SharingSwitch key={category} category={category} />
        ))}
      </RowGroup>
      {link && <UnlinkButton />}
    </Screen>
  );
}
