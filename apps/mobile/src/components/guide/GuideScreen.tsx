import { PHASES, type Phase } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLinkedName } from "../../hooks/useLinkedName";
import { Screen } from "../common/Screen";
import { SegmentedControl } from "../common/SegmentedControl";
import { TabHeader } from "../common/TabHeader";
import { Text } from "../common/Text";
import { PhaseCard } from "./PhaseCard";
import { PhaseTopics } from "./PhaseTopics";
import { useGuideScreen } from "./useGuideScreen";

export function GuideScreen(): ReactNode {
  const { t } = useTranslation(["guide", "records"]);
  const name = useLinkedName();
  const { currentPhase, visiblePhase, selectPhase } = useGuideScreen();

  function getPhaseLabel(phase: Phase): string {
    return t(`records:phases.${phase}`);
  }

  return (
    <Screen>
      <TabHeader
        title={t("title")}
        overline={currentPhase && t("currentPhase", { name, phase: getPhaseLabel(currentPhase) })}
      />
      <SegmentedControl
        label={t("phaseSelector")}
        options={PHASES}
        getLabel={getPhaseLabel}
        value={visiblePhase}
        onSelect={selectPhase}
      />
      <PhaseCard phase={visiblePhase} isCurrent={visiblePhase === currentPhase} />
      <PhaseTopics phase={visiblePhase} />
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t("disclaimer")}
      </Text>
    </Screen>
  );
}
