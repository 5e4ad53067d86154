import { PHASES, type Phase } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../common/Text";

/** The same for everyone: real phase lengths are never shared. */
const FLEX_BY_PHASE: Record<Phase, number> = {
  menstrual: 5,
  follicular: 6,
  ovulatory: 6,
  luteal: 7,
};

/** Hidden from screen readers, since the card's headline names the phase. */
export function PhaseBar({ currentPhase }: { currentPhase: Phase }): ReactNode {
  const { t } = useTranslation("records");
  const fillClassName = currentPhase === "menstrual" ? "bg-period" : "bg-accent";

  return (
    <View aria-hidden className="flex-row gap-1">
      {PHASES.map((phase) => {
        const isCurrent = phase === currentPhase;
        return (
          <View key={phase} className="gap-1.5" style={{ flex: FLEX_BY_PHASE[phase] }}>
            <View className={`h-2 rounded-full ${isCurrent ? fillClassName : "bg-surfaceMuted"}`} />
            <Text
              variant="captionDense"
              weight={isCurrent ? "semibold" : "medium"}
              color={isCurrent ? "text" : "textMuted"}
              numberOfLines={1}
            >
              {t(`phases.${phase}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
