import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLockedContext } from "../../hooks/useIsAppLocked";
import { LockScreen } from "./LockScreen";
import { useAppLock } from "./useAppLock";

// `display: none` would drop the native views, with their scroll offsets and typed text.
const styles = StyleSheet.create({
  unlocked: { flex: 1 },
  locked: { flex: 1, opacity: 0, pointerEvents: "none" },
});

/** Keeps `children` mounted while locked, hidden from sight, touch and screen readers. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked, requestUnlock } = useAppLock();

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={isLocked ? styles.locked : styles.unlocked}
      >
        <AppLockedContext value={isLocked}>{children}</AppLockedContext>
      </View>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </>
  );
}
