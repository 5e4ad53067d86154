import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function RenderErrorScreen(): ReactNode {
  return <Text>STUB RenderErrorScreen</Text>;
}
