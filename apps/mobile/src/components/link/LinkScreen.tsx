import { useNavigation } from "@react-navigation/native";
import { LINK_CODE_LENGTH } from "@twotide/contracts";
import BookOpen from "lucide-react-native/icons/book-open";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MoonStar from "lucide-react-native/icons/moon-star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { useDeviceSetting } from "../../contexts/SessionContext";
import { useIsEntitled } from "../../hooks/useIsEntitled";
import { Button } from "../common/Button";
import { CodeField } from "../common/CodeField";
import { EmptyState } from "../common/EmptyState";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { SettingsButton } from "../common/SettingsButton";
import { Text } from "../common/Text";
import { useLinkScreen } from "./useLinkScreen";

/** Latin letters without composition, also on a Korean, Japanese or Chinese phone. */
const LATIN_KEYBOARD_TYPE = Platform.OS === "android" ? "visible-password" : "ascii-capable";

export function LinkScreen(): ReactNode {
  const { t } = useTranslation("partnerHome");
  const navigation = useNavigation();
  const hasLinkEnded = useDeviceSetting("hasBeenLinked");
  const isEntitled = useIsEntitled();
  const { code, isComplete, isPending, errorMessage, changeCode, submitCode } = useLinkScreen();

  return (
    <Screen>
      <View className="items-end pt-3">
        <SettingsButton />
      </View>
      <View className="grow justify-center pb-8">
        <View>
          <EmptyState
            icon={hasLinkEnded ? MoonStar : HeartHandshake}
            title={hasLinkEnded ? t("link.endedTitle") : t("link.title")}
            description={hasLinkEnded ? t("link.endedDescription") : t("link.description")}
          />
        </View>
        <View className="gap-5 px-2">
          <CodeField
            label={t("link.codeLabel")}
            length={LINK_CODE_LENGTH}
            value={code}
            errorMessage={errorMessage}
            autoCapitalize="characters"
            autoComplete="off"
            keyboardType={LATIN_KEYBOARD_TYPE}
            returnKeyType="go"
            onChangeText={changeCode}
            onSubmitEditing={submitCode}
          />
          <Button
            label={t("link.submit")}
            isDisabled={!isComplete}
            isLoading={isPending}
            onPress={submitCode}
          />
          {!isEntitled && (
            <Text variant="caption" color="textMuted" className="text-center">
              {t("link.subscriptionNote")}
            </Text>
          )}
        </View>
      </View>
      {!hasLinkEnded && (
        <RowGroup>
          <ListRow
            isProminent
            leading={<IconTile icon={BookOpen} />}
            title={t("link.waitTitle")}
            subtitle={t("link.waitDescription")}
            onPress={() => navigation.navigate("PartnerTabs", { screen: "Guide" })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
