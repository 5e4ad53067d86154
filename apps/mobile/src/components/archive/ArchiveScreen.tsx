import { getMonth, type SearchResult } from "@twotide/domain";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { FirstPullGate } from "../common/FirstPullGate";
import { ScreenFrame } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { ArchiveEmptyState } from "./ArchiveEmptyState";
import { ArchiveRow } from "./ArchiveRow";
import { EntryCards } from "./EntryCards";
import { SearchBar } from "./SearchBar";
import { type SearchInput, useArchiveScreen } from "./useArchiveScreen";

function isSameMonth(result: SearchResult, other: SearchResult | undefined): boolean {
  return other !== undefined && getMonth(result.dayLog.date) === getMonth(other.dayLog.date);
}

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { isSearchOpen, category, results, updateSearch, closeSearch, loadNextPage } =
    useArchiveScreen();
  const listRef = useRef<FlatList<SearchResult>>(null);

  function searchFromTop(changes: Partial<SearchInput>): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    updateSearch(changes);
  }

  return (
    <ScreenFrame>
      <View className="pb-1">
        <View className="px-4 pb-1">
          <TabHeader title={t("tabs.archive")} />
        </View>
        <SearchBar
          isOpen={isSearchOpen}
          category={category}
          onChange={searchFromTop}
          onClose={closeSearch}
        />
      </View>
      <FlatList
        ref={listRef}
        data={results}
        keyExtractor={({ dayLog }) => dayLog.date}
        renderItem={({ item, index }) => (
          <ArchiveRow
            {...item}
            isFirstOfMonth={!isSameMonth(item, results[index - 1])}
            isLastOfMonth={!isSameMonth(item, results[index + 1])}
          />
        )}
        ListHeaderComponent={isSearchOpen ? null : <EntryCards />}
        ListEmptyComponent={
          <View className="pt-3">
            <FirstPullGate>
              <ArchiveEmptyState
                category={category}
                onClearCategory={() => updateSearch({ category: null })}
              />
            </FirstPullGate>
          </View>
        }
        contentContainerClassName="px-4 pb-4"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        onEndReached={loadNextPage}
      />
    </ScreenFrame>
  );
}
