import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function EmailScreen(): ReactNode {
  return <Text>STUB EmailScreen</Text>;
}
