import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function ThreadScreen(): ReactNode {
  return <Text>STUB ThreadScreen</Text>;
}
