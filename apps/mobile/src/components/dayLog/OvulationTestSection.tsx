import { OVULATION_TEST_RESULTS } from "@twotide/domain";
import TestTube from "lucide-react-native/icons/test-tube";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../common/SegmentedControl";
import { LogSection } from "./LogSection";
import { useDayLogField } from "./useDayLog";
import type { SectionProps } from "./useDayLogEditor";

const OPTIONS = ["none", ...OVULATION_TEST_RESULTS] as const;

export function OvulationTestSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { date, saveFields } = editor;
  const ovulationTest = useDayLogField(date, "ovulationTest");
  const title = t("categories.ovulationTest");

  return (
    <LogSection icon={TestTube} title={title} sharingCategory={null} date={date}>
      <SegmentedControl
        label={title}
        options={OPTIONS}
        getLabel={(option) => t(`ovulationTests.${option}`)}
        value={ovulationTest ?? "none"}
        onSelect={(option) => saveFields({ ovulationTest: option === "none" ? null : option })}
      />
    </LogSection>
  );
}
