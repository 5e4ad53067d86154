import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Store from "lucide-react-native/icons/store";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";

type NoticeCardProps = PropsWithChildren<{ icon: LucideIcon; title: string; description: string }>;

function NoticeCard({ icon, title, description, children }: NoticeCardProps): ReactNode {
  return (
    <Card className="mb-3 gap-2">
      <View className="items-center gap-1 py-2">
        <IconTile icon={icon} tone="warning" />
        <Text role="heading" variant="section" className="pt-2 text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function StoreUnavailableCard(): ReactNode {
  const { t } = useTranslation("paywall");
  return (
    <NoticeCard
      icon={Store}
      title={t("store.unavailableTitle")}
      description={t("store.unavailable")}
    />
  );
}

export function StoreUnreachableCard({
  isRetrying,
  onRetry,
}: {
  isRetrying: boolean;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  return (
    <NoticeCard
      icon={CloudAlert}
      title={t("store.unreachableTitle")}
      description={t("store.unreachable")}
    >
      <Button
        icon={RefreshCw}
        label={t("common:actions.retry")}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </NoticeCard>
  );
}
