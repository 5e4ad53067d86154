import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../navigation/routes";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { Text } from "../common/Text";
import { SECTIONS_BY_DOCUMENT } from "./legalSections";

/** Also opens while signed out, so it reads no account state. */
export function LegalScreen({ route }: ScreenProps<"Legal">): ReactNode {
  const { t } = useTranslation("legal");
  const { document } = route.params;

  return (
    <Screen header={<StackHeader title={t(`${document}.title`)} />}>
      <View className="rounded-card bg-accent p-5">
        <Text variant="headline" color="onAccent">
          {t(`${document}.summary`)}
        </Text>
      </View>
      {SECTIONS_BY_DOCUMENT[document].map(({ key, icon }) => (
        <Card key={key} className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text role="heading" variant="section" className="flex-1">
              {t(`${key}.title`)}
            </Text>
          </View>
          {t(`${key}.body`)
            .split("\n")
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}
