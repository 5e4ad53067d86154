import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function WelcomeScreen(): ReactNode {
  return <Text>STUB WelcomeScreen</Text>;
}
