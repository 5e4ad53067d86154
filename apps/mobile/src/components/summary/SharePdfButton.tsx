import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { useBottomInset } from "../common/Screen";
import { renderSummaryHtml } from "./renderSummaryHtml";
import type { SummaryDocument } from "./summaryDocument";

export function SharePdfButton({ summary }: { summary: SummaryDocument }): ReactNode {
  const { t } = useTranslation("summary");
  const { files, clock } = useServices();
  const bottomInset = useBottomInset();
  const { runAction, isPending, error } = useAsyncAction(async () => {
    const html = await renderSummaryHtml(summary);
    await files.sharePdf({ baseName: `twotide-summary-${getToday(clock)}`, html });
  });

  return (
    <View className="gap-2 px-4 pt-2 pb-3" style={{ marginBottom: bottomInset }}>
      <ErrorText message={error ? t("shareError") : undefined} />
      <Button icon={Share} label={t("share")} isLoading={isPending} onPress={runAction} />
    </View>
  );
}
