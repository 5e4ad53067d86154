import type { ReactNode } from "react";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="secondary"
      weight="semibold"
      color="textMuted"
      className="px-2 pt-1.5"
    >
      {children}
    </Text>
  );
}
