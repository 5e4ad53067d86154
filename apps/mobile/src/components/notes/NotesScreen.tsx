import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View, type ViewStyle } from "react-native";

import { Button } from "../common/Button";
import { CardSegment } from "../common/CardSegment";
import { EmptyState } from "../common/EmptyState";
import { PullToRefresh } from "../common/PullToRefresh";
import { QueryFallback } from "../common/QueryFallback";
import { ScreenFrame } from "../common/Screen";
import { SectionLabel } from "../common/SectionLabel";
import { NEW_NOTE_BUTTON_CLEARANCE, NewNoteButton } from "./NewNoteButton";
import { NoteRow } from "./NoteRow";
import { NotesHeader } from "./NotesHeader";
import { NotesSkeleton } from "./NotesSkeleton";
import { useNotesScreen } from "./useNotesScreen";

const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: 16,
  paddingBottom: NEW_NOTE_BUTTON_CLEARANCE + 32,
};

export function NotesScreen(): ReactNode {
  const { t } = useTranslation("notes");
  const { query, sections, isComplete, isOffline, refreshNotes, startNewNote } = useNotesScreen();
  const hasRows = sections.length > 0;
  const isEmpty = isComplete && !hasRows;

  return (
    <ScreenFrame>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={refreshNotes} />}
        ListHeaderComponent={
          <NotesHeader
            isOffline={isOffline}
            hasMissingNotes={hasRows && !isComplete && query.isError}
            onRetry={refreshNotes}
          />
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon={NotebookPen}
              title={t("empty.title")}
              description={t("empty.description")}
            >
              <Button icon={Plus} label={t("newNote")} onPress={startNewNote} />
            </EmptyState>
          ) : (
            <QueryFallback query={query} skeleton={<NotesSkeleton />} />
          )
        }
        renderSectionHeader={({ section }) => (
          <View className="py-2.5">
            <SectionLabel>{t(`sections.${section.key}`)}</SectionLabel>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <NoteRow note={item} />
          </CardSegment>
        )}
      />
      {!isEmpty && <NewNoteButton onPress={startNewNote} />}
    </ScreenFrame>
  );
}
