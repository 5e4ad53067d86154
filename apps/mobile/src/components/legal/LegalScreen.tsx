import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function LegalScreen(): ReactNode {
  return <Text>STUB LegalScreen</Text>;
}
