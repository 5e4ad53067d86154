import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

type ProgressStepsProps = { currentStep: number; stepCount: number };

export function ProgressSteps({ currentStep, stepCount }: ProgressStepsProps): ReactNode {
  const { t } = useTranslation();
  const steps = Array.from({ length: stepCount }, (_, index) => index + 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("progress", { currentStep, stepCount })}
      className="flex-row justify-center gap-1.5"
    >
      {steps.map((step) => (
        <View
          key={step}
          className={`h-[5px] w-8 rounded-full ${step <= currentStep ? "bg-accent" : "bg-border"}`}
        />
      ))}
    </View>
  );
}
