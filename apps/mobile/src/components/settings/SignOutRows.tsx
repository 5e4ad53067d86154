import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import HeartOff from "lucide-react-native/icons/heart-off";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi, useSession } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Banner } from "../common/Banner";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { useShowToast } from "../common/ToastProvider";
import { type SheetProps, SheetRow } from "./SettingsRow";

function SignOutSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const session = useSession();
  const unsyncedCount = useSyncState(
    (state) => state.pendingEditCount + state.rejectedEdits.length,
  );
  const intimateDayCount = useSyncState((state) => state.intimateDates.length);
  const hasUnsentRestriction = useSyncState(
    ({ link, pendingHiddenDates, pendingRestrictions }) =>
      link !== null && pendingHiddenDates.length + pendingRestrictions.length > 0,
  );

  return (
    <ConfirmSheet
      title={t("signOut.title")}
      consequences={[{ icon: CloudCheck, text: t("signOut.kept") }]}
      confirmLabel={t("signOut.action")}
      isDestructive={unsyncedCount + intimateDayCount > 0}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner icon={CloudOff} message={t("signOut.unsynced", { count: unsyncedCount })} />
      )}
      {hasUnsentRestriction && <Banner icon={Eye} message={t("signOut.unsentRestriction")} />}
      {intimateDayCount > 0 && (
        <Banner icon={HeartOff} message={t("signOut.intimateDays", { count: intimateDayCount })} />
      )}
    </ConfirmSheet>
  );
}

function SignOutOthersSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const api = useApi();
  const showToast = useShowToast();

  async function signOutOtherDevices(): Promise<void> {
    await api.signOutOtherDevices();
    showToast({ message: t("signOutOthers.done") });
  }

  return (
    <ConfirmSheet
      title={t("signOutOthers.title")}
      consequences={[
        { icon: TabletSmartphone, text: t("signOutOthers.others") },
        { icon: Smartphone, text: t("signOutOthers.thisPhone") },
      ]}
      confirmLabel={t("signOutOthers.confirm")}
      onConfirm={signOutOtherDevices}
      onClose={onClose}
    />
  );
}

export function SignOutRows(): ReactNode {
  const { t } = useTranslation("settings");
  const email = useSyncState((state) => state.user.email);

  return (
    <>
      <SheetRow
        icon={LogOut}
        title={t("signOut.action")}
        subtitle={email ?? undefined}
        renderSheet={(props) => <SignOutSheet {...props} />}
      />
      <SheetRow
        icon={TabletSmartphone}
        title={t("signOutOthers.action")}
        renderSheet={(props) => <SignOutOthersSheet {...props} />}
      />
    </>
  );
}
