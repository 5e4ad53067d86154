import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function EditPeriodsScreen(): ReactNode {
  return <Text>STUB EditPeriodsScreen</Text>;
}
