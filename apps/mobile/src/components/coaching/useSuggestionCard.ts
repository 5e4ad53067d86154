import { useMutation } from "@tanstack/react-query";
import type { CoachingRecordsResponse } from "@twotide/contracts";
import {
  type LocalDate,
  listSuggestions,
  type SharedDay,
  type SuggestionId,
} from "@twotide/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCoachingRecords } from "../../api/useCoachingRecords";
import { useUpdateLinkData } from "../../api/useLinkQuery";
import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useShowToast } from "../common/ToastProvider";

/** A retry keeps `recordId`, so a request whose response was lost is not stored twice. */
type Attempt = { recordId: string; hasFailed: boolean };

type SuggestionStatus = "open" | "done" | "failed";

type SuggestionCardState = {
  suggestionId: SuggestionId;
  status: SuggestionStatus;
  markDone: () => void;
  showNextSuggestion: () => void;
};

/** The state holds for one `date`: the caller remounts the card when it changes. */
export function useSuggestionCard(
  sharedDay: SharedDay | null,
  date: LocalDate,
): SuggestionCardState {
  const { t } = useTranslation("partnerHome");
  const api = useApi();
  const { device } = useServices();
  const showToast = useShowToast();
  const records = useCoachingRecords();
  const updateRecords = useUpdateLinkData<CoachingRecordsResponse>("coachingRecords");
  const [selectedId, setSelectedId] = useState<string>();
  const [attemptBySuggestionId, setAttemptBySuggestionId] = useState<Record<string, Attempt>>({});

  function setAttempt(suggestionId: string, attempt: Attempt): void {
    setAttemptBySuggestionId((attempts) => ({ ...attempts, [suggestionId]: attempt }));
  }

  const { mutate: sendRecord } = useMutation({
    mutationFn: api.markCoachingDone,
    gcTime: 0,
    onSuccess: (record) =>
      updateRecords((response) => ({
        records: [record, ...response.records.filter(({ id }) => id !== record.id)],
      })),
    onError: (_error, request) => {
      setAttempt(request.suggestionId, { recordId: request.id, hasFailed: true });
      setSelectedId(request.suggestionId);
      showToast({ message: t("coaching.failed") });
    },
  });

  const suggestionIds = listSuggestions({ sharedDay, date });
  const suggestionId = suggestionIds.find((id) => id === selectedId) ?? suggestionIds[0];
  if (!suggestionId) throw new Error("listSuggestions returned an empty list");
  const attempt = attemptBySuggestionId[suggestionId];

  function getStatus(): SuggestionStatus {
    if (records.some((record) => record.suggestionId === suggestionId && record.date === date)) {
      return "done";
    }
    if (!attempt) return "open";
    return attempt.hasFailed ? "failed" : "done";
  }

  return {
    suggestionId,
    status: getStatus(),
    markDone: () => {
      const recordId = attempt?.recordId ?? device.createId();
      device.playHaptic();
      setAttempt(suggestionId, { recordId, hasFailed: false });
      sendRecord({ id: recordId, suggestionId });
    },
    // Past the last entry this selects `undefined`, which shows the first again.
    showNextSuggestion: () => setSelectedId(suggestionIds[suggestionIds.indexOf(suggestionId) + 1]),
  };
}
