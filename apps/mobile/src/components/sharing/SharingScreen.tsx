import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function SharingScreen(): ReactNode {
  return <Text>STUB SharingScreen</Text>;
}
