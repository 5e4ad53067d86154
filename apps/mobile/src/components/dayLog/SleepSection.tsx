import { MAX_SLEEP_HOURS, SLEEP_HOURS_STEP, SLEEP_QUALITIES } from "@twotide/domain";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { SegmentedControl } from "../common/SegmentedControl";
import { Stepper } from "../common/Stepper";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ControlLabel, LogSection } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

/** The first tap on either stepper button logs this value. */
const INITIAL_SLEEP_HOURS = 7;

export function SleepSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records"]);
  const { formatNumber } = useLocale();
  const { date, saveFields } = editor;
  const sleepHours = useDayLogField(date, "sleepHours");
  const sleepQuality = useDayLogField(date, "sleepQuality");

  return (
    <LogSection
      icon={Moon}
      title={t("records:categories.sleep")}
      sharingCategory="sleep"
      date={date}
    >
      <View>
        <Stepper
          label={t("sleep.hours")}
          value={sleepHours ?? INITIAL_SLEEP_HOURS}
          min={0}
          max={MAX_SLEEP_HOURS}
          step={SLEEP_HOURS_STEP}
          onChange={(hours) =>
            saveFields({ sleepHours: sleepHours === null ? INITIAL_SLEEP_HOURS : hours })
          }
        >
          {sleepHours === null ? (
            <Text color="textMuted" className="shrink text-center">
              {t("sleep.noHours")}
            </Text>
          ) : (
            <>
              <Text variant="title" isLatin>
                {formatNumber(sleepHours)}
              </Text>
              <Text color="textMuted">{t("sleep.hourUnit", { count: sleepHours })}</Text>
            </>
          )}
        </Stepper>
        <View className="min-h-11 flex-row items-center justify-between gap-2">
          <View className="shrink py-2">
            <ControlLabel>{t("sleep.quality")}</ControlLabel>
          </View>
          {(sleepHours !== null || sleepQuality !== null) && (
            <Touchable
              aria-label={t("sleep.clearLabel")}
              className="min-h-11 min-w-11 items-center justify-center"
              onPress={() => saveFields({ sleepHours: null, sleepQuality: null })}
            >
              <Text variant="secondary" weight="semibold" color="accent">
                {t("sleep.clear")}
              </Text>
            </Touchable>
          )}
        </View>
        <SegmentedControl
          label={t("sleep.quality")}
          options={SLEEP_QUALITIES}
          getLabel={(quality) => t(`records:sleepQualities.${quality}`)}
          value={sleepQuality}
          onSelect={(quality) =>
            saveFields({ sleepQuality: quality === sleepQuality ? null : quality })
          }
        />
      </View>
    </LogSection>
  );
}
