import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function NotesScreen(): ReactNode {
  return <Text>STUB NotesScreen</Text>;
}
