import type { LocalDate } from "@twotide/domain";
import Download from "lucide-react-native/icons/download";
import Droplet from "lucide-react-native/icons/droplet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DatePicker } from "../common/DatePicker";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { StepHeading } from "../common/StepHeading";
import { TypicalLengthFields } from "../common/TypicalLengthFields";
import { OnboardingProgress } from "./OnboardingProgress";
import { SkipButton } from "./SkipButton";
import { useOnboardingCycleScreen } from "./useOnboardingCycleScreen";

function ImportedHistory({ lastStartDate }: { lastStartDate: LocalDate }): ReactNode {
  const { t } = useTranslation("onboarding");
  const { formatDate } = useLocale();
  return (
    <>
      <StepHeading title={t("imported.title")}>{t("imported.subtitle")}</StepHeading>
      <RowGroup>
        <ListRow
          isProminent
          leading={<IconTile icon={Droplet} tone="periodSoft" />}
          title={t("imported.lastStart")}
          value={formatDate(lastStartDate, "shortWithYear")}
        />
      </RowGroup>
    </>
  );
}

export function OnboardingCycleScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const today = useToday();
  const screen = useOnboardingCycleScreen();

  return (
    <Screen
      header={
        <StackHeader leading={null} trailing={<SkipButton onPress={screen.openNextStep} />}>
          <OnboardingProgress step="cycle" />
        </StackHeader>
      }
      footer={<Button label={t("common:actions.continue")} onPress={screen.saveAnswers} />}
    >
      {screen.importedStartDate ? (
        <ImportedHistory lastStartDate={screen.importedStartDate} />
      ) : (
        <>
          <StepHeading title={t("cycle.title")}>{t("cycle.subtitle")}</StepHeading>
          <Card>
            <View className="-m-2">
              <DatePicker
                value={screen.startDate}
                maxDate={today}
                selectedTone="period"
                onSelect={screen.selectStartDate}
              />
            </View>
          </Card>
        </>
      )}
      <TypicalLengthFields lengths={screen.lengths} onChange={screen.changeLengths} />
      <Button
        variant="text"
        size="compact"
        icon={Download}
        label={t("cycle.import")}
        className="-mb-2"
        onPress={screen.openImport}
      />
    </Screen>
  );
}
