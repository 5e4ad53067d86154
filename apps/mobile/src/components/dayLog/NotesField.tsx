import { MAX_NOTES_LENGTH } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CharacterCount } from "../common/CharacterCount";
import { NoteConflict } from "./NoteConflict";
import { createNoteChange, getNoteText, type NoteField } from "./noteFields";
import { StoredTextField } from "./StoredTextField";
import { useDayLog } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

/** The text of `field`, followed by its conflicting versions. */
export function NotesField({ editor, field }: SectionProps & { field: NoteField }): ReactNode {
  const { t } = useTranslation("dayLog");
  const dayLog = useDayLog(editor.date);
  const storedText = getNoteText(dayLog, field);
  const conflictingNotes = dayLog.conflictingNotes.filter((note) => note.field === field);

  return (
    <View className="gap-2">
      <StoredTextField
        multiline
        isLabelHidden
        scrollEnabled={false}
        label={t(`${field}.label`)}
        placeholder={t(`${field}.placeholder`)}
        maxLength={MAX_NOTES_LENGTH}
        className="min-h-[96px]"
        editor={editor}
        storedText={storedText}
        getChangedFields={(text) => createNoteChange(field, text)}
      />
      {storedText !== "" && (
        <CharacterCount length={storedText.length} maxLength={MAX_NOTES_LENGTH} />
      )}
      {conflictingNotes.map((note) => (
        <NoteConflict key={note.text} editor={editor} note={note} />
      ))}
    </View>
  );
}
