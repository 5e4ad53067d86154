import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** Announces its SkeletonBlocks as one loading element. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} className="gap-3">
      {children}
    </View>
  );
}

/** `className` gives the block its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-surfaceMuted ${className}`} />;
}
