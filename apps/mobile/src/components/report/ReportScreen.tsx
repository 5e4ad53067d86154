import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function ReportScreen(): ReactNode {
  return <Text>STUB ReportScreen</Text>;
}
