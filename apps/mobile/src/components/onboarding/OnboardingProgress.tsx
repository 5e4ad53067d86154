import type { ReactNode } from "react";

import { ProgressSteps } from "../common/ProgressSteps";

const STEPS = ["account", "cycle", "reminders"] as const;

export function OnboardingProgress({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  return <ProgressSteps currentStep={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />;
}
