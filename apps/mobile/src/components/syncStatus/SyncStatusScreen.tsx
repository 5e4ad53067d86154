import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function SyncStatusScreen(): ReactNode {
  return <Text>STUB SyncStatusScreen</Text>;
}
