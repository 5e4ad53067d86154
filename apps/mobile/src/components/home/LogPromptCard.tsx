import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { MoodFace } from "../common/MoodFace";
import { RowGroup } from "../common/RowGroup";

export function LogPromptCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("home");

  return (
    <RowGroup>
      <ListRow
        isProminent
        title={t("summary.promptTitle")}
        subtitle={t("summary.promptSubtitle")}
        leading={<MoodFace mood="okay" tone="accentSoft" size={40} />}
        trailing={
          <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
            <Icon icon={Plus} color="onAccent" />
          </View>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
