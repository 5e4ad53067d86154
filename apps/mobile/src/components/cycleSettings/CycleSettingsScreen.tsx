import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function CycleSettingsScreen(): ReactNode {
  return <Text>STUB CycleSettingsScreen</Text>;
}
