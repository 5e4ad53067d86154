import Share from "lucide-react-native/icons/share";
import Upload from "lucide-react-native/icons/upload";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSyncState } from "../../contexts/SyncContext";
import { useSyncOnMount } from "../../hooks/useSyncOnMount";
import type { TextFormat } from "../../services/fileService";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { OptionCard, RadioMark } from "../common/OptionCard";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { Text } from "../common/Text";
import { MissingRecordsBanners } from "./MissingRecordsBanners";
import { useRecordExport } from "./useRecordExport";

const FORMATS: TextFormat[] = ["json", "csv"];

export function ExportScreen(): ReactNode {
  useSyncOnMount();
  const { t } = useTranslation("importExport");
  const dayCount = useSyncState((state) => state.dayLogs.length);
  const isSyncing = useSyncState((state) => state.isSyncing);
  const [selectedFormat, setSelectedFormat] = useState<TextFormat>("json");
  const { runAction: exportRecords, isPending, error } = useRecordExport();

  return (
    <Screen
      header={<StackHeader title={t("export.title")} />}
      footer={
        <>
          <ErrorText message={error ? t("export.error") : undefined} />
          <Button
            icon={Share}
            label={t("export.action")}
            isLoading={isPending}
            onPress={() => exportRecords(selectedFormat)}
          />
        </>
      }
    >
      <MissingRecordsBanners />
      <IllustratedHeading
        icon={Upload}
        title={t("export.heading")}
        description={isSyncing ? t("export.syncing") : t("export.dayCount", { count: dayCount })}
      />
      <View role="radiogroup" aria-label={t("export.format")} className="gap-3">
        {FORMATS.map((format) => (
          <OptionCard
            key={format}
            label={t(`export.${format}.name`)}
            isSelected={format === selectedFormat}
            onPress={() => setSelectedFormat(format)}
          >
            <RadioMark isSelected={format === selectedFormat} />
            <View className="flex-1">
              <Text weight="semibold">{t(`export.${format}.name`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`export.${format}.description`)}
              </Text>
            </View>
          </OptionCard>
        ))}
      </View>
      <Text variant="secondary" color="textMuted" className="px-4 text-center">
        {t("export.privacy")}
      </Text>
    </Screen>
  );
}
