import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function OnboardingRemindersScreen(): ReactNode {
  return <Text>STUB OnboardingRemindersScreen</Text>;
}
