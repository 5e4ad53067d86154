import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function ImportScreen(): ReactNode {
  return <Text>STUB ImportScreen</Text>;
}
