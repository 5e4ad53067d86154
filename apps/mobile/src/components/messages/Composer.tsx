import { MAX_MESSAGE_LENGTH } from "@twotide/contracts";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { type ComposerProps, useComposer } from "./useComposer";

/** The counter appears when this many characters or fewer remain. */
const COUNTER_THRESHOLD = 50;

export function Composer(props: ComposerProps): ReactNode {
  const { t } = useTranslation("messages");
  const composer = useComposer(props);
  const remainingCount = MAX_MESSAGE_LENGTH - composer.text.length;

  return (
    <View className="gap-2 pt-1 pb-3">
      {composer.openers.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {composer.openers.map((opener) => (
            <Chip
              key={opener.id}
              role="button"
              label={opener.text}
              isSelected={opener.id === composer.selectedOpenerId}
              onPress={() => composer.selectOpener(opener)}
            />
          ))}
        </ScrollView>
      )}
      {remainingCount <= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={remainingCount === 0 ? "danger" : "textMuted"}
          className="px-8"
        >
          {t("composer.remaining", { count: remainingCount })}
        </Text>
      )}
      <View className="flex-row items-end gap-2 px-4">
        <View className="flex-1">
          <TextField
            key={composer.inputMount.key}
            ref={composer.inputRef}
            label={t("composer.label")}
            isLabelHidden
            shape="pill"
            multiline
            autoFocus={composer.inputMount.autoFocus}
            defaultValue={composer.text}
            maxLength={MAX_MESSAGE_LENGTH}
            placeholder={t("composer.placeholder")}
            className="max-h-32"
            onChangeText={composer.changeText}
          />
        </View>
        <View className="pb-1">
          <IconButton
            icon={ArrowUp}
            tone="accent"
            label={t("composer.send")}
            isDisabled={composer.text.trim() === ""}
            onPress={composer.sendText}
          />
        </View>
      </View>
    </View>
  );
}
