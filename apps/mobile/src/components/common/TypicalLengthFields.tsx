import {
  type CycleSettings,
  MAX_CYCLE_LENGTH,
  MAX_TYPICAL_PERIOD_LENGTH,
  MIN_CYCLE_LENGTH,
  MIN_PERIOD_LENGTH,
} from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "./RowGroup";
import { Stepper } from "./Stepper";
import { Text } from "./Text";

type LengthRowProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

function LengthRow(props: LengthRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 border-border border-t py-2">
      <Text weight="medium" className="max-w-full grow-[99]">
        {props.label}
      </Text>
      {/* On a line of its own, at large text sizes, the stepper fills the row. */}
      <View className="max-w-full grow">
        <Stepper {...props}>
          <Text variant="headline" isLatin>
            {props.value}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("dayUnit", { count: props.value })}
          </Text>
        </Stepper>
      </View>
    </View>
  );
}

export type TypicalLengths = Pick<CycleSettings, "typicalCycleLength" | "typicalPeriodLength">;

type TypicalLengthFieldsProps = {
  lengths: TypicalLengths;
  onChange: (changes: Partial<TypicalLengths>) => void;
};

/** A card with a stepper for the typical cycle length and one for the typical period length. */
export function TypicalLengthFields({ lengths, onChange }: TypicalLengthFieldsProps): ReactNode {
  const { t } = useTranslation("onboarding");
  return (
    <RowGroup>
      <LengthRow
        label={t("typicalCycle")}
        value={lengths.typicalCycleLength}
        min={MIN_CYCLE_LENGTH}
        max={MAX_CYCLE_LENGTH}
        onChange={(typicalCycleLength) => onChange({ typicalCycleLength })}
      />
      <LengthRow
        label={t("typicalPeriod")}
        value={lengths.typicalPeriodLength}
        min={MIN_PERIOD_LENGTH}
        max={MAX_TYPICAL_PERIOD_LENGTH}
        onChange={(typicalPeriodLength) => onChange({ typicalPeriodLength })}
      />
    </RowGroup>
  );
}
