import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function SettingsScreen(): ReactNode {
  return <Text>STUB SettingsScreen</Text>;
}
