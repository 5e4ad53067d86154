import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDescribeError } from "../../hooks/useDescribeError";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { ErrorText } from "./ErrorText";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type Consequence = { icon: LucideIcon; text: string };

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  consequences: Consequence[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet shows a spinner until this settles, then closes or shows the error. */
  onConfirm: () => unknown;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  consequences,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const { runAction, isPending, error } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  // A request in flight cannot be cancelled, so the sheet stays to report its result.
  function closeWhenIdle(): void {
    if (!isPending) onClose();
  }

  return (
    <BottomSheet title={title} onClose={closeWhenIdle}>
      {consequences.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="muted" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
      {children}
      <ErrorText message={error ? describeError(error) : undefined} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t("actions.cancel")}
          isDisabled={isPending}
          onPress={onClose}
        />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          isLoading={isPending}
          onPress={runAction}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
