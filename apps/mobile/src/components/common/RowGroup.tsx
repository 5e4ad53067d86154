import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { CARD_SHADOW } from "../../theme/tokens";

/**
 * Each row draws a divider above itself, and this list clips the first one. A child can therefore
 * render any number of rows, including none.
 */
export function RowList({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="overflow-hidden">
      <View className="-mt-px">{children}</View>
    </View>
  );
}

/** A RowList on a card. It has no height while it has no rows. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="rounded-card bg-surface px-4" style={CARD_SHADOW}>
      <RowList>{children}</RowList>
    </View>
  );
}
