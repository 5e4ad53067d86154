import { useNavigation } from "@react-navigation/native";
import { partnerNoteSchema } from "@twotide/contracts";
import type { LocalDate } from "@twotide/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { useShowToast } from "../common/ToastProvider";
import { NEW_NOTE_BUTTON_CLEARANCE } from "./NewNoteButton";
import { usePartnerNotes } from "./usePartnerNotes";

type NoteEditorState = {
  date: LocalDate;
  text: string;
  textError: string | undefined;
  hasUnsavedChanges: boolean;
  setDate: (date: LocalDate) => void;
  changeText: (text: string) => void;
  saveNote: () => void;
  deleteNote: () => void;
};

/** Edits the note with `noteId`, or a new note when `noteId` is `undefined`. */
export function useNoteEditorScreen(noteId: string | undefined): NoteEditorState {
  const { t } = useTranslation("notes");
  const { clock, device } = useServices();
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const showToast = useShowToast();
  const { notes } = usePartnerNotes();

  // Read once, so a refetch cannot replace typed text and a double tap on Save stores one note.
  const [initialNote] = useState(
    () =>
      notes.find(({ id }) => id === noteId) ?? {
        id: device.createId(),
        date: getToday(clock),
        text: "",
      },
  );
  const [date, setDate] = useState(initialNote.date);
  const [text, setText] = useState(initialNote.text);
  const [textError, setTextError] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);
  const hasChanges = date !== initialNote.date || text.trim() !== initialNote.text;

  // Navigating in the handler would precede the render that turns the discard guard off.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function closeEditor(message: string, onUndo?: () => void): void {
    showToast({ message, onUndo, extraBottomOffset: NEW_NOTE_BUTTON_CLEARANCE });
    setIsClosing(true);
  }

  return {
    date,
    text,
    textError,
    hasUnsavedChanges: hasChanges && !isClosing,
    setDate,
    changeText(newText) {
      setText(newText);
      setTextError(undefined);
    },
    saveNote() {
      const result = partnerNoteSchema.safeParse({ id: initialNote.id, date, text });
      if (!result.success) {
        setTextError(t("editor.textRequired"));
        return;
      }
      // Saving an unchanged note could overwrite a newer text from another device.
      if (hasChanges) void syncStore.savePartnerNote(result.data);
      closeEditor(t("saved"));
    },
    deleteNote() {
      void syncStore.deletePartnerNote(initialNote.id);
      closeEditor(t("deleted"), () => void syncStore.savePartnerNote(initialNote));
    },
  };
}
