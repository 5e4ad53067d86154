import type { CycleBar } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import type { ColorToken } from "../../theme/tokens";
import { Text } from "../common/Text";

export const GAP_CLASS_NAME = "border border-controlBorder border-dashed bg-surface";
export const UNCOUNTED_CLASS_NAME = "bg-border";

const STYLES: Record<CycleBar["kind"] | "latest", { className: string; color: ColorToken }> = {
  latest: { className: "bg-accent", color: "onAccent" },
  valid: { className: "bg-fertile", color: "onFertile" },
  gap: { className: GAP_CLASS_NAME, color: "textMuted" },
  short: { className: UNCOUNTED_CLASS_NAME, color: "text" },
  excluded: { className: UNCOUNTED_CLASS_NAME, color: "text" },
};

type CycleLengthBarProps = {
  bar: CycleBar;
  isLatest: boolean;
  maxLength: number;
  pointsPerDay: number;
};

/** A bar longer than `maxLength` is clipped to it and drawn with an axis break. */
export function CycleLengthBar({
  bar,
  isLatest,
  maxLength,
  pointsPerDay,
}: CycleLengthBarProps): ReactNode {
  const { t } = useTranslation(["report", "cycle", "common"]);
  const { formatDate } = useLocale();
  const { startDate, cycleLength, periodLength, kind } = bar;
  const { className, color } = STYLES[isLatest && kind === "valid" ? "latest" : kind];
  const labelParts = [
    t("cycles.from", { date: formatDate(startDate, "long") }),
    t("common:dayCount", { count: cycleLength }),
    t("cycle:history.loggedPeriodDays", { count: periodLength }),
    kind === "gap" && t("cycles.gap"),
    kind !== "valid" && t("cycle:history.notCounted"),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(", ")}
      className="min-h-7 w-8 gap-0.5"
      style={{ height: Math.min(cycleLength, maxLength) * pointsPerDay }}
    >
      <View className={`grow items-center rounded-t-tile pt-1.5 ${className}`}>
        <Text variant="secondaryDense" weight="semibold" color={color} isLatin>
          {cycleLength}
        </Text>
      </View>
      <View
        className="shrink rounded-b-tile bg-period"
        style={{ height: periodLength * pointsPerDay }}
      />
      {cycleLength > maxLength && (
        <View
          className="absolute top-[42%] -left-1 h-2 w-10 border-controlBorder border-y bg-surface"
          style={{ transform: [{ rotate: "-16deg" }] }}
        />
      )}
    </View>
  );
}
