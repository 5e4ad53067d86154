import { useFocusEffect } from "@react-navigation/native";
import {
  createLogSearch,
  type LogSearch,
  type SearchCategory,
  type SearchResult,
} from "@twotide/domain";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";

const PAGE_SIZE = 30;

export type SearchInput = { query: string; category: SearchCategory | null };

type ListRequest = SearchInput & { isSearchOpen: boolean; limit: number };

const INITIAL_REQUEST: ListRequest = {
  query: "",
  category: null,
  isSearchOpen: false,
  limit: PAGE_SIZE,
};

type ArchiveScreenState = {
  isSearchOpen: boolean;
  category: SearchCategory | null;
  /** Newest first. Without a query or a category, these are all logs and have no `matches`. */
  results: SearchResult[];
  updateSearch: (changes: Partial<SearchInput>) => void;
  closeSearch: () => void;
  loadNextPage: () => void;
};

function useLogSearch(): LogSearch {
  const { t } = useTranslation("records");
  return useMemo(
    () =>
      createLogSearch({
        getSymptomLabel: (symptomId) => t(`symptoms.${symptomId}`),
        getGynLabel: (flag) => t(`gyn.${flag}`),
        getCravingLabel: (craving) => t(`cravings.${craving}`),
        getExerciseLabel: (exerciseType) => t(`exerciseTypes.${exerciseType}`),
      }),
    [t],
  );
}

function useResultPage({ query, category, limit }: ListRequest): ReturnType<LogSearch> {
  const dayLogs = useSyncState((state) => state.dayLogs);
  const searchLogs = useLogSearch();

  return useMemo(() => {
    if (query.trim() !== "" || category !== null) {
      return searchLogs({ sortedDayLogs: dayLogs, query, category, limit });
    }
    const newestLogs = dayLogs.slice(-limit).reverse();
    return {
      results: newestLogs.map((dayLog) => ({ dayLog, matches: [] })),
      hasMore: dayLogs.length > limit,
    };
  }, [searchLogs, dayLogs, query, category, limit]);
}

export function useArchiveScreen(): ArchiveScreenState {
  const { device } = useServices();
  const [request, setRequest] = useState(INITIAL_REQUEST);
  const { results, hasMore } = useResultPage(useDeferredValue(request));
  const { isSearchOpen, category } = request;

  const closeSearch = useCallback(() => setRequest(INITIAL_REQUEST), []);
  useFocusEffect(
    useCallback(
      () => (isSearchOpen ? device.subscribeToBackButton(closeSearch) : undefined),
      [device, isSearchOpen, closeSearch],
    ),
  );

  return {
    isSearchOpen,
    category,
    results,
    closeSearch,
    updateSearch(changes) {
      setRequest((current) => ({ ...current, ...changes, isSearchOpen: true, limit: PAGE_SIZE }));
    },
    loadNextPage() {
      if (hasMore) setRequest((current) => ({ ...current, limit: results.length + PAGE_SIZE }));
    },
  };
}
