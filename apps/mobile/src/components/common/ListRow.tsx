import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type AccessibilityProps, View } from "react-native";

import type { ColorToken } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASS_NAME = "min-h-[54px] flex-row items-center gap-3 border-border border-t py-3";

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, or below the title when both do not fit. */
  value?: string;
  /** Sets the title and the value in semibold, for a row with an IconTile. */
  isProminent?: boolean;
  titleColor?: ColorToken;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

/** A row of a RowGroup or a RowList. */
export function ListRow({
  title,
  subtitle,
  value,
  isProminent = false,
  titleColor,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isValueMuted = onPress !== undefined && !isProminent;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text
            variant={isProminent ? "body" : "label"}
            weight={isProminent ? "semibold" : "medium"}
            color={titleColor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            weight={isValueMuted ? "regular" : "semibold"}
            color={isValueMuted ? "textMuted" : "text"}
            className="max-w-full"
          >
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} className={ROW_CLASS_NAME} {...accessibilityProps}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      className={ROW_CLASS_NAME}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {content}
      {trailing === undefined ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : trailing}
    </Touchable>
  );
}
