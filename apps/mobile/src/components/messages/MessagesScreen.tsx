import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function MessagesScreen(): ReactNode {
  return <Text>STUB MessagesScreen</Text>;
}
