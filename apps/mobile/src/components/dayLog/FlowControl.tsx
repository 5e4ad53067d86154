import { FLOWS } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "../common/SegmentedControl";
import { ControlLabel } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";
import { VisibilityTag } from "./VisibilityTag";

export function FlowControl({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { date } = editor;
  const flow = useDayLogField(date, "flow");

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ControlLabel>{t("categories.flow")}</ControlLabel>
        <VisibilityTag category={null} date={date} />
      </View>
      <SegmentedControl
        label={t("categories.flow")}
        options={FLOWS}
        getLabel={(option) => t(`flows.${option}`)}
        value={flow}
        selectedColor="periodText"
        onSelect={(option) => editor.saveFields({ flow: option === flow ? null : option })}
      />
    </View>
  );
}
