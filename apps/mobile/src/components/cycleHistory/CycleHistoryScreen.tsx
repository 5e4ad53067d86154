import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function CycleHistoryScreen(): ReactNode {
  return <Text>STUB CycleHistoryScreen</Text>;
}
