import type { LocalDate } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import type { HomeStatus } from "./useHomeStatus";

type RingText = {
  overline: string;
  headline: string;
  caption: string;
  /** A phrase is too long for the hero size. */
  isPhrase?: boolean;
};

export function useRingText(status: HomeStatus): RingText {
  const { t } = useTranslation(["home", "common"]);
  const { formatDate } = useLocale();

  function getPhrase(kind: "loading" | "empty" | "paused"): RingText {
    return {
      overline: t(`ring.${kind}.overline`),
      headline: t(`ring.${kind}.headline`),
      caption: t(`ring.${kind}.caption`),
      isPhrase: true,
    };
  }

  function getPeriodCaption(daysUntilNextStart: number, nextStart: LocalDate): string {
    // The period has lasted into the next predicted one.
    if (daysUntilNextStart === 0) return t("ring.stale.caption");
    return t("ring.period.caption", {
      count: daysUntilNextStart,
      date: formatDate(nextStart, "short"),
    });
  }

  switch (status.kind) {
    case "loading":
      if (!status.isWaitingForConnection) return getPhrase("loading");
      return { ...getPhrase("loading"), caption: t("ring.loading.offlineCaption") };
    case "empty":
      return getPhrase("empty");
    case "paused":
      if (status.periodDay === null) return getPhrase("paused");
      return {
        overline: t("ring.period.overline"),
        headline: t("ring.period.headline", { day: status.periodDay }),
        caption: t("ring.paused.periodCaption"),
      };
    case "stale":
      return {
        overline: t("ring.stale.overline"),
        headline: t("ring.stale.headline", { dayCount: status.cycleDay - 1 }),
        caption: t("ring.stale.caption"),
        isPhrase: true,
      };
    case "period":
      return {
        overline: t(status.isAssumed ? "ring.period.assumedOverline" : "ring.period.overline"),
        headline: t("ring.period.headline", { day: status.cycleDay }),
        caption: getPeriodCaption(status.daysUntilNextStart, status.prediction.nextStart),
      };
    case "countdown":
      if (status.daysUntilNextStart === 0) {
        return {
          overline: t("ring.due.overline"),
          headline: t("common:today"),
          caption: t("ring.due.caption"),
        };
      }
      return {
        overline: t("ring.countdown.overline"),
        headline: t("common:dayCount", { count: status.daysUntilNextStart }),
        caption: t("ring.countdown.caption", {
          date: formatDate(status.prediction.nextStart, "shortWithWeekday"),
        }),
      };
    case "late":
      return {
        overline: t("ring.late.overline"),
        headline: t("common:dayCount", { count: status.daysLate }),
        caption: t(
          status.isInLikelyRange ? "ring.late.inRangeCaption" : "ring.late.pastRangeCaption",
        ),
      };
  }
}
