import type { MarkedDay } from "@twotide/domain";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../common/Icon";

export const MARKS = ["logged", "anniversary", "intimate"] as const;
type Mark = (typeof MARKS)[number];

export function hasMark(day: MarkedDay, mark: Mark): boolean {
  if (mark === "anniversary") return day.anniversaries.length > 0;
  return mark === "logged" ? day.isLogged : day.isIntimate;
}

export function DayMark({ mark }: { mark: Mark }): ReactNode {
  if (mark === "anniversary") return <Icon icon={Gift} size={12} color="accent" />;
  if (mark === "intimate") return <Icon icon={Heart} size={10} color="periodText" isFilled />;
  return <View className="h-1 w-1 rounded-full bg-controlBorder" />;
}
