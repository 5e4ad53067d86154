import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function ArchiveScreen(): ReactNode {
  return <Text>STUB ArchiveScreen</Text>;
}
