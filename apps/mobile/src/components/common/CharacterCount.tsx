import type { ReactNode } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { Text } from "./Text";

type CharacterCountProps = { length: number; maxLength: number };

export function CharacterCount({ length, maxLength }: CharacterCountProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <Text
      variant="caption"
      color={length < maxLength ? "textMuted" : "danger"}
      className="px-1 text-right"
    >
      {formatNumber(length)} / {formatNumber(maxLength)}
    </Text>
  );
}
