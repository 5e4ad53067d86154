import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { isNetworkError, MAX_PARTNER_NOTE_COUNT } from "@twotide/contracts";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useShowToast } from "../common/ToastProvider";
import { NEW_NOTE_BUTTON_CLEARANCE } from "./NewNoteButton";
import { groupNotes, type NoteSection } from "./noteList";
import { usePartnerNotes } from "./usePartnerNotes";

type NotesScreenState = {
  query: UseQueryResult;
  sections: NoteSection[];
  /** False while `sections` lacks the server's list. */
  isComplete: boolean;
  isOffline: boolean;
  refreshNotes: () => Promise<unknown>;
  startNewNote: () => void;
};

export function useNotesScreen(): NotesScreenState {
  const { t } = useTranslation("notes");
  const { formatNumber } = useLocale();
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const showToast = useShowToast();
  const today = useToday();
  const isSyncOffline = useSyncState((state) => state.connectionStatus === "offline");
  const { query, notes } = usePartnerNotes();
  const sections = useMemo(() => groupNotes(notes, today), [notes, today]);

  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function startNewNote(): void {
    if (notes.length < MAX_PARTNER_NOTE_COUNT) {
      navigation.navigate("NoteEditor", {});
      return;
    }
    showToast({
      message: t("limitReached", { maxCount: formatNumber(MAX_PARTNER_NOTE_COUNT) }),
      extraBottomOffset: NEW_NOTE_BUTTON_CLEARANCE,
    });
  }

  return {
    query,
    sections,
    isComplete: query.data?.isComplete ?? false,
    isOffline: isSyncOffline || isNetworkError(query.error),
    refreshNotes: () => Promise.all([syncStore.syncChanges(), refetch()]),
    startNewNote,
  };
}
