import type { PropsWithChildren, ReactNode } from "react";

import { Card } from "../common/Card";
import { Text } from "../common/Text";

export function ReportCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Card>
  );
}
