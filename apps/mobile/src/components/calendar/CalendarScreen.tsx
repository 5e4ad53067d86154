import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function CalendarScreen(): ReactNode {
  return <Text>STUB CalendarScreen</Text>;
}
