import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "../components/common/CountBadge";
import { Icon } from "../components/common/Icon";
import { Text } from "../components/common/Text";
import { Touchable } from "../components/common/Touchable";

type TabBarProps = BottomTabBarProps & { iconByRouteName: Record<string, LucideIcon> };

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  iconByRouteName,
}: TabBarProps): ReactNode {
  const { t } = useTranslation();

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-border border-t bg-surface pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const icon = iconByRouteName[route.name];
        const count = Number(tabBarBadge ?? 0);
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "textMuted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={count > 0 ? t("tabs.withUnread", { title, count }) : title}
            aria-selected={isSelected}
            className="min-h-12 flex-1 items-center gap-0.5"
            onPress={() => selectTab(route)}
          >
            <View
              className={`h-[30px] w-[54px] items-center justify-center rounded-full ${isSelected ? "bg-accentSoft" : "bg-surface"}`}
            >
              {icon && <Icon icon={icon} size={22} color={color} />}
              <CountBadge count={count} className="-top-1 absolute right-1" />
            </View>
            <Text
              variant="captionDense"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
