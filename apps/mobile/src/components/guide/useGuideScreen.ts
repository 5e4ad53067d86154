import { useFocusEffect } from "@react-navigation/native";
import type { Phase } from "@twotide/domain";
import { useCallback, useState } from "react";

import { useRefreshLinkData } from "../../api/useLinkQuery";
import { useSharedToday } from "../../api/useSharedToday";
import { usePolling } from "../../hooks/usePolling";

type GuideScreenState = {
  /** `undefined` unless the tracker shares today's phase. */
  currentPhase: Phase | undefined;
  visiblePhase: Phase;
  selectPhase: (phase: Phase) => void;
};

export function useGuideScreen(): GuideScreenState {
  const currentPhase = useSharedToday().sharedDay?.phase;
  const [selectedPhase, setSelectedPhase] = useState<Phase | null>(null);

  usePolling(useRefreshLinkData("sharedToday"));

  // Leaving the tab clears the selection, so each visit opens on the current phase.
  useFocusEffect(useCallback(() => () => setSelectedPhase(null), []));

  return {
    currentPhase,
    visiblePhase: selectedPhase ?? currentPhase ?? "menstrual",
    selectPhase: setSelectedPhase,
  };
}
