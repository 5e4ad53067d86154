import { useFocusEffect } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";

/**
 * Keeps its greatest height until the screen loses focus. Switching a category off shrinks the
 * preview a moment later, which would otherwise move another switch under the user's finger.
 */
export function GrowOnlyView({ children }: PropsWithChildren): ReactNode {
  const [minHeight, setMinHeight] = useState(0);
  useFocusEffect(useCallback(() => () => setMinHeight(0), []));

  return (
    <View
      className="justify-center gap-2"
      style={{ minHeight }}
      // Rounding down keeps pixel rounding from growing the view on each layout.
      onLayout={(event) => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}
