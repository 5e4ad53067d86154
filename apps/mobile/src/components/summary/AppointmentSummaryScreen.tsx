import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function AppointmentSummaryScreen(): ReactNode {
  return <Text>STUB AppointmentSummaryScreen</Text>;
}
