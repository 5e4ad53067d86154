import type { ReactNode } from "react";

import { Text } from "../common/Text";

export function NoteEditorScreen(): ReactNode {
  return <Text>STUB NoteEditorScreen</Text>;
}
