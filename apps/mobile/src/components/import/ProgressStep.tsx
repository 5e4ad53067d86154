import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { ImportFrame } from "./ImportFrame";

/** `progress` is from 0 to 1. */
export function ProgressStep({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatPercent } = useLocale();
  const percent = Math.round(progress * 100);

  return (
    <ImportFrame>
      <IllustratedHeading
        icon={Download}
        title={t("progress.title")}
        description={formatPercent(progress)}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t("progress.title")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mx-6 h-2.5 rounded-full bg-border"
      >
        <View
          className="h-full min-w-2.5 rounded-full bg-accent"
          style={{ width: `${percent}%` }}
        />
      </View>
    </ImportFrame>
  );
}
