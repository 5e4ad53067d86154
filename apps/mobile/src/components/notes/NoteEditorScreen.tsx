import { MAX_NOTES_LENGTH } from "@twotide/domain";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { CharacterCount } from "../common/CharacterCount";
import { DiscardChangesGuard } from "../common/DiscardChangesGuard";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { Tag } from "../common/Tag";
import { TextField } from "../common/TextField";
import { NoteDateField } from "./NoteDateField";
import { useNoteEditorScreen } from "./useNoteEditorScreen";

// A `min-h-*` class would conflict with the field's own.
const FIELD_STYLE = { minHeight: 176 };

export function NoteEditorScreen({ route }: ScreenProps<"NoteEditor">): ReactNode {
  const { t } = useTranslation(["notes", "common"]);
  const editor = useNoteEditorScreen(route.params.noteId);
  const isNew = route.params.noteId === undefined;
  const deleteButton = (
    <IconButton icon={Trash} label={t("editor.delete")} onPress={editor.deleteNote} />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={isNew ? t("newNote") : t("editor.title")}
          trailing={isNew ? null : deleteButton}
        />
      }
      footer={<Button label={t("common:actions.save")} onPress={editor.saveNote} />}
    >
      <NoteDateField date={editor.date} onChange={editor.setDate} />
      <TextField
        multiline
        isLabelHidden
        scrollEnabled={false}
        autoFocus={isNew}
        label={t("editor.text")}
        placeholder={t("editor.placeholder")}
        defaultValue={editor.text}
        errorMessage={editor.textError}
        maxLength={MAX_NOTES_LENGTH}
        style={FIELD_STYLE}
        onChangeText={editor.changeText}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Tag icon={Lock} label={t("common:onlyYou")} />
        <CharacterCount length={editor.text.length} maxLength={MAX_NOTES_LENGTH} />
      </View>
      <DiscardChangesGuard hasChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
}
