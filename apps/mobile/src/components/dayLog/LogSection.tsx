import type { LocalDate, SharingCategory } from "@twotide/domain";
import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { VisibilityTag } from "./VisibilityTag";

type LogSectionProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  /** `null` for a section that is never shared. */
  sharingCategory: SharingCategory | null;
  date: LocalDate;
}>;

export function LogSection({
  icon,
  title,
  sharingCategory,
  date,
  children,
}: LogSectionProps): ReactNode {
  return (
    <Card className="gap-3">
      <View
        accessible
        role="heading"
        className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5"
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Icon icon={icon} color="accent" />
          <Text variant="section" className="shrink">
            {title}
          </Text>
        </View>
        <VisibilityTag category={sharingCategory} date={date} />
      </View>
      {children}
    </Card>
  );
}

export function ControlLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="secondary" weight="semibold" color="textMuted" className="shrink">
      {children}
    </Text>
  );
}
