import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";

type StepperProps = PropsWithChildren<{
  /** The value's name for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}>;

/** `children` displays the value between the two buttons. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center justify-between gap-2">
      <IconButton
        icon={Minus}
        tone="muted"
        label={t("actions.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <View
        accessible
        aria-live="polite"
        className="min-w-[72px] shrink flex-row flex-wrap items-baseline justify-center gap-x-1"
      >
        {children}
      </View>
      <IconButton
        icon={Plus}
        tone="muted"
        label={t("actions.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
