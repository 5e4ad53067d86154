import { THEME_NAMES } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useDeviceSetting } from "../../contexts/SessionContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { useUpdateDeviceSettings } from "../../hooks/useUpdateDeviceSettings";
import { COLOR_MODES } from "../../session/deviceStore";
import { useTheme } from "../../theme/ThemeContext";
import themes from "../../theme/themes.json";
import { AppMark } from "../common/AppMark";
import { Card } from "../common/Card";
import { SegmentedControl } from "../common/SegmentedControl";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** The narrowest screen on which seven 44-point swatches fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ThemeCard(): ReactNode {
  const { t } = useTranslation("settings");
  const { colorScheme } = useTheme();
  const syncStore = useSyncStore();
  const selectedTheme = useSyncState((state) => state.user.theme);
  const selectedColorMode = useDeviceSetting("colorMode");
  const updateDeviceSettings = useUpdateDeviceSettings();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="section">
          {t("theme.title")}
        </Text>
        <Text color="textMuted" className="max-w-full">
          {t(`theme.names.${selectedTheme}`)}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t("theme.title")}
        className={`-mx-1.5 flex-row gap-y-2 ${isSingleRow ? "" : "flex-wrap"}`}
      >
        {THEME_NAMES.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={t(`theme.names.${theme}`)}
            aria-checked={theme === selectedTheme}
            className={`items-center ${isSingleRow ? "grow" : "w-1/4"}`}
            onPress={() => void syncStore.updateProfile({ theme })}
          >
            <View
              className={`rounded-[13px] border-2 p-0.5 ${theme === selectedTheme ? "border-accent" : "border-surface"}`}
            >
              <AppMark size={36} palette={themes[theme][colorScheme]} />
            </View>
          </Touchable>
        ))}
      </View>
      <SegmentedControl
        label={t("theme.colorMode")}
        options={COLOR_MODES}
        getLabel={(colorMode) => t(`theme.colorModes.${colorMode}`)}
        value={selectedColorMode}
        onSelect={(colorMode) => updateDeviceSettings({ colorMode })}
      />
    </Card>
  );
}
