import { useQueryClient } from "@tanstack/react-query";
import type { Message } from "@twotide/contracts";
import type { LucideIcon } from "lucide-react-native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import HeartOff from "lucide-react-native/icons/heart-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { getUnsentDataKey } from "../../api/queryKeys";
import { useSyncState } from "../../contexts/SyncContext";

type SignOutWarning = { icon: LucideIcon; message: string };

/** Describes what exists only on this phone, and is therefore lost on signing out. */
export function useSignOutWarnings(): SignOutWarning[] {
  const { t } = useTranslation("settings");
  const queryClient = useQueryClient();
  const state = useSyncState((syncState) => syncState);
  const { link } = state;

  const editCount = state.pendingEditCount + state.rejectedEdits.length;
  const restrictionCount = state.pendingHiddenDates.length + state.pendingRestrictions.length;
  const unsentMessages =
    link && queryClient.getQueryData<Message[]>(getUnsentDataKey("messages", link.id));

  const losses = [
    { key: "unsynced", icon: CloudOff, count: editCount },
    { key: "unsentRestriction", icon: Eye, count: link ? restrictionCount : 0 },
    { key: "unsentMessages", icon: MessageCircle, count: unsentMessages?.length ?? 0 },
    { key: "intimateDays", icon: HeartOff, count: state.intimateDates.length },
  ] as const;
  return losses
    .filter(({ count }) => count > 0)
    .map(({ key, icon, count }) => ({ icon, message: t(`signOut.${key}`, { count }) }));
}
