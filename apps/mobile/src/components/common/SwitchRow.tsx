import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { useTheme } from "../../theme/ThemeContext";
import { ANIMATION_DURATION_MS, CONTROL_SHADOW } from "../../theme/tokens";
import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

type SwitchState = { isOn: boolean; isLoading?: boolean };

function SwitchTrack({ isOn, isLoading }: SwitchState): ReactNode {
  const { colors, colorScheme } = useTheme();
  const offThumbColor = colorScheme === "dark" ? colors.textMuted : colors.surface;

  return (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full border px-0.5 ${isOn ? "items-end border-accent bg-accent" : "items-start border-controlBorder bg-border"}`}
    >
      <Animated.View layout={THUMB_TRANSITION}>
        <View
          className="h-6 w-6 items-center justify-center rounded-full"
          style={[CONTROL_SHADOW, { backgroundColor: isOn ? colors.onAccent : offThumbColor }]}
        >
          {isLoading && <ActivityIndicator color={colors.accent} />}
        </View>
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = Pick<
  ListRowProps,
  "title" | "subtitle" | "leading" | "isProminent" | "isDisabled"
> &
  SwitchState & { onChange: (isOn: boolean) => void };

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  isLoading,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      titleColor={isDisabled ? "textMuted" : "text"}
      trailing={<SwitchTrack isOn={isOn} isLoading={isLoading} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
