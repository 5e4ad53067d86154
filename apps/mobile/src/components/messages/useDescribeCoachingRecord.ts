import type { CoachingDone } from "@twotide/contracts";
import { isSuggestionId } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";

/** The returned function says what the partner did, also for an ID from a newer app version. */
export function useDescribeCoachingRecord(): (record: CoachingDone) => string {
  const { t } = useTranslation(["messages", "coaching"]);
  const name = useSyncState((state) => state.link?.partnerName);

  return ({ suggestionId }) =>
    isSuggestionId(suggestionId)
      ? t(`coaching:suggestions.${suggestionId}.done`, { name })
      : t("unknownDone", { name });
}
