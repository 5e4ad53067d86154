import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { ErrorText } from "../common/ErrorText";
import { Skeleton, SkeletonBlock } from "../common/Skeleton";
import { ProviderButton } from "./ProviderButton";
import { useProviderClients } from "./useProviderClients";
import { useProviderSignIn } from "./useProviderSignIn";

/** A button for each provider that the server has turned on for this platform. */
export function ProviderSignIn(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { clients, hasFailed, reloadClients } = useProviderClients();
  const { pendingProvider, errorMessage, signInWithProvider } = useProviderSignIn();

  if (hasFailed) {
    return (
      <Banner
        icon={CloudOff}
        tone="muted"
        message={t("welcome.providersFailed")}
        action={{ label: t("common:actions.retry"), onPress: reloadClients }}
      />
    );
  }
  if (!clients) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[52px] rounded-full" />
        <SkeletonBlock className="h-[52px] rounded-full" />
      </Skeleton>
    );
  }
  return (
    <>
      {clients.map((client) => (
        <ProviderButton
          key={client.provider}
          provider={client.provider}
          isLoading={client.provider === pendingProvider}
          onPress={() => signInWithProvider(client)}
        />
      ))}
      <ErrorText message={errorMessage} />
    </>
  );
}
