import type { ImportRefusal, ImportSource } from "@twotide/import-export";
import type { LucideIcon } from "lucide-react-native";
import Download from "lucide-react-native/icons/download";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import FileX from "lucide-react-native/icons/file-x";
import Mail from "lucide-react-native/icons/mail";
import Moon from "lucide-react-native/icons/moon";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AsyncAction } from "../../hooks/useAsyncAction";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { IconTile } from "../common/IconTile";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";
import { ImportFrame } from "./ImportFrame";

const SOURCES: { source: ImportSource; icon: LucideIcon }[] = [
  { source: "flo", icon: Mail },
  { source: "clue", icon: FileArchive },
  { source: "drip", icon: FileText },
  { source: "spreadsheet", icon: Table },
  { source: "twotide", icon: Moon },
];

function RefusalMessage({ cause, line }: ImportRefusal): ReactNode {
  const { t } = useTranslation("importExport");
  return (
    <>
      <IllustratedHeading
        icon={FileX}
        title={t(`refusal.${cause}.title`)}
        description={line ? t("refusal.damagedLine", { line }) : t(`refusal.${cause}.description`)}
      />
      <Banner icon={ShieldCheck} tone="accentSoft" message={t("refusal.nothingChanged")} />
    </>
  );
}

type SelectFileStepProps = { refusal: ImportRefusal | null; fileSelection: AsyncAction };

export function SelectFileStep({ refusal, fileSelection }: SelectFileStepProps): ReactNode {
  const { t } = useTranslation("importExport");

  return (
    <ImportFrame
      footer={
        <>
          <ErrorText message={fileSelection.error ? t("import.readError") : undefined} />
          <Button
            label={refusal ? t("import.chooseAnotherFile") : t("import.chooseFile")}
            isLoading={fileSelection.isPending}
            onPress={fileSelection.runAction}
          />
        </>
      }
    >
      {refusal ? (
        <RefusalMessage {...refusal} />
      ) : (
        <IllustratedHeading
          icon={Download}
          title={t("start.title")}
          description={t("start.description")}
        />
      )}
      <SectionLabel>{t("start.sourcesHeading")}</SectionLabel>
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            isProminent
            leading={<IconTile icon={icon} />}
            title={t(`sources.${source}.name`)}
            subtitle={t(`sources.${source}.instructions`)}
          />
        ))}
      </RowGroup>
    </ImportFrame>
  );
}
