import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { Button } from "../common/Button";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { StackHeader } from "../common/StackHeader";
import { NotesConflictRow } from "./NotesConflictRow";
import { PendingChangeList } from "./PendingChangeList";
import { RejectedEditCard } from "./RejectedEditCard";
import { useSyncSummary } from "./useSyncSummary";

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation("sync");
  const syncStore = useSyncStore();
  const { icon, title, description } = useSyncSummary();
  const isSyncing = useSyncState((state) => state.isSyncing);
  const rejectedEdits = useSyncState((state) => state.rejectedEdits);

  return (
    <Screen
      header={<StackHeader title={t("title")} />}
      footer={
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t("syncNow")}
          isLoading={isSyncing}
          onPress={syncStore.syncChanges}
        />
      }
    >
      <IllustratedHeading icon={icon} title={title} description={description} />
      <RowGroup>
        <NotesConflictRow />
      </RowGroup>
      {rejectedEdits.length > 0 && <SectionLabel>{t("rejectedHeading")}</SectionLabel>}
      {rejectedEdits.map((edit) => (
        <RejectedEditCard key={edit.id} edit={edit} />
      ))}
      <PendingChangeList />
    </Screen>
  );
}
