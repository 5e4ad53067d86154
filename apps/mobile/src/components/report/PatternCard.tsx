import type { Pattern } from "@twotide/domain";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { Text } from "../common/Text";
import { PatternSheet } from "../home/PatternSheet";
import { ReportCard } from "./ReportCard";

function PatternRow({ pattern, avgPeriod }: { pattern: Pattern; avgPeriod: number }): ReactNode {
  const { t } = useTranslation(["report", "records"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { symptomId, cycleDay, cyclesMatched } = pattern;
  const title = t(`records:symptoms.${symptomId}`);
  const dayKind = cycleDay <= avgPeriod ? "periodDay" : "cycleDay";

  return (
    <>
      <ListRow
        isProminent
        leading={<IconTile icon={Repeat} tone="warning" />}
        title={title}
        subtitle={t(`patterns.${dayKind}`, { day: cycleDay, cycleCount: cyclesMatched })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PatternSheet title={title} pattern={pattern} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

type PatternCardProps = { patterns: Pattern[]; avgPeriod: number };

export function PatternCard({ patterns, avgPeriod }: PatternCardProps): ReactNode {
  const { t } = useTranslation("report");

  return (
    <ReportCard title={t("patterns.title")}>
      {patterns.length === 0 ? (
        <Text color="textMuted">{t("patterns.empty")}</Text>
      ) : (
        <View className="-my-2">
          <RowList>
            {patterns.map((pattern) => (
              <PatternRow
                key={`${pattern.symptomId}.${pattern.cycleDay}`}
                pattern={pattern}
                avgPeriod={avgPeriod}
              />
            ))}
          </RowList>
        </View>
      )}
    </ReportCard>
  );
}
