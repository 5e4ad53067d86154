import { OVULATION_TEST_RESULTS } from "@twotide/domain";
import TestTube from "lucide-react-native/icons/test-tube";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../common/SegmentedControl";
import { LogSection } from "./LogSection";
import type { SectionProps } from "./useDayLogEditor";

const OPTIONS = ["none", ...OVULATION_TEST_RESULTS] as const;

export function OvulationTestSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  const { dayLog, saveFields } = editor;
  const title = t("categories.ovulationTest");

  return (
    <LogSection icon={TestTube} title={title} sharingCategory={null} date={dayLog.date}>
      <SegmentedControl
        label={title}
        options={OPTIONS}
        getLabel={(option) => t(`ovulationTests.${option}`)}
        value={dayLog.ovulationTest ?? "none"}
        onSelect={(option) => saveFields({ ovulationTest: option === "none" ? null : option })}
      />
    </LogSection>
  );
}
