import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function PaywallScreen(): ReactNode {
  return <Text>STUB PaywallScreen</Text>;
}
