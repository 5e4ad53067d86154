import CloudCheck from "lucide-react-native/icons/cloud-check";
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
import { useSignOutWarnings } from "./useSignOutWarnings";

function SignOutSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("settings");
  const session = useSession();
  const warnings = useSignOutWarnings();

  return (
    <ConfirmSheet
      title={t("signOut.title")}
      consequences={[{ icon: CloudCheck, text: t("signOut.kept") }]}
      confirmLabel={t("signOut.action")}
      isDestructive={warnings.length > 0}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {warnings.map(({ icon, message }) => (
        <Banner key={message} icon={icon} message={message} />
      ))}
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
