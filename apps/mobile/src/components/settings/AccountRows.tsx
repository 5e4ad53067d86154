import { useNavigation } from "@react-navigation/native";
import { LANGUAGE_NAMES } from "@twotide/i18n";
import Globe from "lucide-react-native/icons/globe";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { LanguageSheet } from "../common/LanguageSheet";
import { useSubscriptionStatus } from "../paywall/useSubscriptionStatus";
import { NameSheet } from "./NameSheet";
import { SettingsRow, SheetRow } from "./SettingsRow";

export function AccountRows(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const user = useSyncState((state) => state.user);
  const { status, trialDayCount } = useSubscriptionStatus();

  return (
    <>
      <SheetRow
        icon={UserRound}
        title={t("name.title")}
        value={user.displayName}
        renderSheet={(props) => <NameSheet {...props} />}
      />
      <SheetRow
        icon={Globe}
        title={t("common:language")}
        value={LANGUAGE_NAMES[user.language]}
        renderSheet={(props) => (
          <LanguageSheet
            {...props}
            onSelect={(language) => void syncStore.updateProfile({ language })}
          />
        )}
      />
      <SettingsRow
        icon={Sparkles}
        title={t("account.subscription")}
        value={t(`subscription.${status}`, { count: trialDayCount })}
        onPress={() => navigation.navigate("Paywall")}
      />
    </>
  );
}
