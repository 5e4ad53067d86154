import { useMutation } from "@tanstack/react-query";
import type { CoachingRecordsResponse } from "@twotide/contracts";
import type { LocalDate, SuggestionId } from "@twotide/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCoachingRecords } from "../../api/useCoachingRecords";
import { useUpdateLinkData } from "../../api/useLinkQuery";
import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useShowToast } from "../common/ToastProvider";

/** The card's state holds for one value of these. The caller changes its `key` with them. */
export type SuggestionCardProps = { suggestionIds: SuggestionId[]; date: LocalDate };

type SuggestionCardState = {
  suggestionId: SuggestionId;
  isDone: boolean;
  hasFailed: boolean;
  markDone: () => void;
  showNextSuggestion: () => void;
};

export function useSuggestionCard({
  suggestionIds,
  date,
}: SuggestionCardProps): SuggestionCardState {
  const { t } = useTranslation("partnerHome");
  const api = useApi();
  const { device } = useServices();
  const showToast = useShowToast();
  const records = useCoachingRecords();
  const updateRecords = useUpdateLinkData<CoachingRecordsResponse>("coachingRecords");
  const [index, setIndex] = useState(0);

  const doneRequest = useMutation({
    mutationFn: api.markCoachingDone,
    onSuccess: (record) =>
      updateRecords((response) => ({
        records: [record, ...response.records.filter(({ id }) => id !== record.id)],
      })),
    // The card may show another suggestion by the time the request fails.
    onError: () => showToast({ message: t("coaching.failed") }),
  });

  const suggestionId = suggestionIds[index];
  if (!suggestionId) throw new Error(`suggestionIds has no entry at index ${index}`);
  const isRecorded = records.some(
    (record) => record.suggestionId === suggestionId && record.date === date,
  );

  return {
    suggestionId,
    isDone: isRecorded || doneRequest.isPending || doneRequest.isSuccess,
    hasFailed: doneRequest.isError && !isRecorded,
    markDone: () => {
      device.playHaptic();
      // A retry keeps its ID, so a request whose response was lost is not stored twice.
      doneRequest.mutate(doneRequest.variables ?? { id: device.createId(), suggestionId });
    },
    showNextSuggestion: () => {
      doneRequest.reset();
      setIndex((index + 1) % suggestionIds.length);
    },
  };
}
