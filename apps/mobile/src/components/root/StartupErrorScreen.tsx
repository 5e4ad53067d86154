import type { LucideIcon } from "lucide-react-native";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { StartupFailure } from "../../session/session";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ErrorText } from "../common/ErrorText";
import { Screen } from "../common/Screen";

const ICONS: Record<StartupFailure, LucideIcon> = {
  network: CloudAlert,
  storage: Smartphone,
  damagedData: Wrench,
  newerData: CircleArrowUp,
};

export function StartupErrorScreen({ failure }: { failure: StartupFailure }): ReactNode {
  const { t } = useTranslation(["sync", "common"]);
  const session = useSession();
  const retry = useAsyncAction(session.restoreSession);
  const repair = useAsyncAction(session.repairData);
  const isRepairable = failure === "damagedData";

  return (
    <Screen>
      <EmptyState
        icon={ICONS[failure]}
        title={t(`startup.${failure}.title`)}
        description={t(`startup.${failure}.description`)}
      >
        {isRepairable && (
          <Button
            label={t("startup.repair")}
            isLoading={repair.isPending}
            isDisabled={retry.isPending}
            onPress={repair.runAction}
          />
        )}
        <Button
          variant={isRepairable ? "text" : "primary"}
          label={t("common:actions.retry")}
          isLoading={retry.isPending}
          isDisabled={repair.isPending}
          onPress={retry.runAction}
        />
        <ErrorText message={repair.error ? t("common:errors.storage") : undefined} />
      </EmptyState>
    </Screen>
  );
}
