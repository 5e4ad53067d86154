import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDescribeError } from "../../hooks/useDescribeError";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { ErrorText } from "../common/ErrorText";
import { Text } from "../common/Text";
import { TideIllustration } from "../common/TideIllustration";
import { LinkCodeView } from "./LinkCodeView";
import { useInvitation } from "./useInvitation";

export function InvitationCard(): ReactNode {
  const { t } = useTranslation("sharing");
  const describeError = useDescribeError();
  const { code, hasExpired, remainingMinuteCount, codeCreation, copyCode, shareCode } =
    useInvitation();

  return (
    <Card className="gap-3">
      <View className="items-center gap-1 pt-1">
        {!code && (
          <View className="pb-2">
            <TideIllustration icon={HeartHandshake} size={88} />
          </View>
        )}
        <Text role="heading" variant="section" className="text-center">
          {t("invitation.title")}
        </Text>
        <Text variant="secondary" color="textMuted" className="text-center">
          {t("invitation.description")}
        </Text>
      </View>
      {hasExpired && (
        <Text variant="secondary" weight="semibold" className="text-center">
          {t("invitation.expired")}
        </Text>
      )}
      {code ? (
        <>
          <LinkCodeView
            code={code}
            remainingMinuteCount={remainingMinuteCount}
            onCopy={() => copyCode(code)}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              size="compact"
              icon={RefreshCw}
              label={t("invitation.renew")}
              isLoading={codeCreation.isPending}
              onPress={codeCreation.runAction}
            />
            <Button
              size="compact"
              icon={Share}
              label={t("invitation.share")}
              onPress={() => shareCode(code)}
            />
          </ButtonRow>
        </>
      ) : (
        <Button
          label={t("invitation.create")}
          isLoading={codeCreation.isPending}
          onPress={codeCreation.runAction}
        />
      )}
      <ErrorText message={codeCreation.error ? describeError(codeCreation.error) : undefined} />
    </Card>
  );
}
