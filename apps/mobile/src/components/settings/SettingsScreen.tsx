import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { AppLockRow } from "../appLock/AppLockRow";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { StackHeader } from "../common/StackHeader";
import { ReminderSettings } from "../reminders/ReminderSettings";
import { AboutSection } from "./AboutSection";
import { AccountRows } from "./AccountRows";
import { DeletionRows } from "./DeletionRows";
import { HeartsRow } from "./HeartsRow";
import { RecordRows } from "./RecordRows";
import { SignOutRows } from "./SignOutRows";
import { SyncRow } from "./SyncRow";
import { ThemeCard } from "./ThemeCard";
import { UnlinkRow } from "./UnlinkRow";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const isTracker = useSyncState((state) => state.user.role === "tracker");

  return (
    <Screen header={<StackHeader title={t("common:settings")} />}>
      <ThemeCard />
      {isTracker && <ReminderSettings />}

      <SectionLabel>{t("privacy.title")}</SectionLabel>
      <RowGroup>
        <AppLockRow />
        {isTracker && <HeartsRow />}
      </RowGroup>

      {isTracker && (
        <>
          <SectionLabel>{t("records.title")}</SectionLabel>
          <RowGroup>
            <RecordRows />
          </RowGroup>
        </>
      )}

      <SectionLabel>{t("account.title")}</SectionLabel>
      <RowGroup>
        <AccountRows />
        <SyncRow />
      </RowGroup>
      <RowGroup>
        <SignOutRows />
      </RowGroup>
      <RowGroup>
        {!isTracker && <UnlinkRow />}
        <DeletionRows />
      </RowGroup>

      <AboutSection />
    </Screen>
  );
}
