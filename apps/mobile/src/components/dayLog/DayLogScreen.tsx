import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function DayLogScreen(): ReactNode {
  return <Text>STUB DayLogScreen</Text>;
}
