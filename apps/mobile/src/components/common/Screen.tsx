import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, type ReactNode, use, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Leaves room below the caret for a field's error or counter. */
const KEYBOARD_GAP = 56;

/** A tab bar already covers the home indicator. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The ground and top inset of a screen that scrolls by itself, such as one with a FlatList. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

type ScreenProps = PropsWithChildren<{
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content, and lifted above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
}>;

/** A scrolling screen that keeps clear of the system bars and the keyboard. */
export function Screen({ header, footer, refreshControl, children }: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP + (footer ? footerHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className="grow gap-3 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            className="gap-2 bg-background px-4 pt-2 pb-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
