import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../navigation/routes";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function LegalLink({ document }: ScreenProps<"Legal">["route"]["params"]): ReactNode {
  const { t } = useTranslation("legal");
  const navigation = useNavigation();
  const title = t(`${document}.title`);

  return (
    <Touchable
      role="link"
      aria-label={title}
      className="min-h-11 min-w-11 max-w-full justify-center self-start px-2"
      onPress={() => navigation.navigate("Legal", { document })}
    >
      <Text variant="secondary" weight="medium" color="textMuted" className="underline">
        {title}
      </Text>
    </Touchable>
  );
}
