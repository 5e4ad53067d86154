import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function GuideScreen(): ReactNode {
  return <Text>STUB GuideScreen</Text>;
}
