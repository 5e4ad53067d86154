import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function CreateAccountScreen(): ReactNode {
  return <Text>STUB CreateAccountScreen</Text>;
}
