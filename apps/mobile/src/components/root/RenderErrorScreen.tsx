import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation("sync");
  return (
    <Screen>
      <EmptyState
        icon={LifeBuoy}
        title={t("renderError.title")}
        description={t("renderError.description")}
      >
        <Button label={t("renderError.action")} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
