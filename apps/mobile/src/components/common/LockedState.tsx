import { useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** `title` says what is locked, and `description` that its data is kept. */
export function LockedState({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={LockKeyhole} title={title} description={description}>
      <Button label={t("actions.seePlans")} onPress={() => navigation.navigate("Paywall")} />
    </EmptyState>
  );
}
