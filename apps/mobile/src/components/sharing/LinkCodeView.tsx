import { LINK_CODE_LENGTH } from "@twotide/contracts";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncStore } from "../../contexts/SyncContext";
import { SHORT_POLL_INTERVAL_MS, usePolling } from "../../hooks/usePolling";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const GROUP_LENGTH = LINK_CODE_LENGTH / 2;
const CODE_STYLE = { fontSize: 34, lineHeight: 46, letterSpacing: 5 };

type LinkCodeViewProps = { code: string; remainingMinuteCount: number; onCopy: () => void };

/** A valid code. While it is visible, the account is polled for the partner's join. */
export function LinkCodeView({ code, remainingMinuteCount, onCopy }: LinkCodeViewProps): ReactNode {
  const { t } = useTranslation("sharing");
  usePolling(useSyncStore().refreshAccount, SHORT_POLL_INTERVAL_MS);

  return (
    <>
      <Touchable
        // The spaces make a screen reader spell the code.
        aria-label={t("invitation.copy", { code: [...code].join(" ") })}
        className="h-[72px] items-center justify-center rounded-field bg-accentSoft"
        onPress={() => onCopy()}
      >
        <Text
          variant="titleDense"
          color="accent"
          isLatin
          numberOfLines={1}
          adjustsFontSizeToFit
          style={CODE_STYLE}
        >
          {`${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`}
        </Text>
        <View className="absolute top-2.5 right-2.5">
          <Icon icon={Copy} size={16} color="accent" />
        </View>
      </Touchable>
      <Text variant="caption" color="textMuted" className="text-center">
        {t("invitation.expiry", { count: remainingMinuteCount })}
      </Text>
    </>
  );
}
