import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LogSection } from "./LogSection";
import { NotesField } from "./NotesField";
import type { SectionProps } from "./useDayLogEditor";

export function NotesSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation("records");
  return (
    <LogSection
      icon={PencilLine}
      title={t("categories.notes")}
      sharingCategory="notes"
      date={editor.date}
    >
      <NotesField editor={editor} field="notes" />
    </LogSection>
  );
}
