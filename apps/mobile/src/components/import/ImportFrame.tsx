import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";

export function ImportFrame({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const { t } = useTranslation("importExport");
  return (
    <Screen header={<StackHeader title={t("import.title")} />} footer={footer}>
      {children}
    </Screen>
  );
}
