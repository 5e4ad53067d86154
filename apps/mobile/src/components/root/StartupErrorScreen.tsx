import type { ReactNode } from "react";

import type { StartupFailure } from "../../session/session";
import { Text } from "../common/Text";

export function StartupErrorScreen({ failure }: { failure: StartupFailure }): ReactNode {
  return <Text>STUB {failure}</Text>;
}
