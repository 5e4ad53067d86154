import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function EmailCodeScreen(): ReactNode {
  return <Text>STUB EmailCodeScreen</Text>;
}
