import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { CARD_SHADOW } from "../../theme/tokens";

export function Card({ className = "", ...viewProps }: Omit<ViewProps, "style">): ReactNode {
  return (
    <View
      className={`rounded-card bg-surface p-4 ${className}`}
      style={CARD_SHADOW}
      {...viewProps}
    />
  );
}
