import type { ReactNode } from "react";
import { RefreshControl, type ViewProps } from "react-native";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useTheme } from "../../theme/ThemeContext";

/** On Android, the scroll view adds `style` and passes itself as `children`. */
type PullToRefreshProps = Pick<ViewProps, "style" | "children"> & {
  onRefresh: () => Promise<unknown>;
};

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const { isPending, runAction } = useAsyncAction(onRefresh);

  return (
    <RefreshControl
      refreshing={isPending}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={runAction}
      {...viewProps}
    />
  );
}
