import type { Phase } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLinkedName } from "../../hooks/useLinkedName";
import { joinLabels } from "../../utils/joinLabels";
import { Card } from "../common/Card";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { EnergyCurve } from "./EnergyCurve";

export function PhaseCard({ phase, isCurrent }: { phase: Phase; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation("guide");
  const name = useLinkedName();
  const tone = phase === "menstrual" ? "periodSoft" : "accentSoft";

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="headline" className="max-w-full">
            {t(`phases.${phase}.title`)}
          </Text>
          {isCurrent && <Tag tone={tone} label={t("currentPhaseTag", { name })} />}
        </View>
        <Text variant="secondary" color="textMuted">
          {joinLabels([t(`phases.${phase}.days`), t("curve.caption")])}
        </Text>
      </View>
      <EnergyCurve phase={phase} tone={tone} />
    </Card>
  );
}
