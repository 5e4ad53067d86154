import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function OnboardingCycleScreen(): ReactNode {
  return <Text>STUB OnboardingCycleScreen</Text>;
}
