import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function ExportScreen(): ReactNode {
  return <Text>STUB ExportScreen</Text>;
}
