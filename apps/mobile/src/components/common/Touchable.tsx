import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

// NativeWind drops a function `style` on the native path, so the type excludes it.
type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable with a button role and a pressed state. */
export function Touchable({ className = "", ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable role="button" className={`active:opacity-60 ${className}`} {...pressableProps} />
  );
}
