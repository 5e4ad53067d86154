import { type HighlightedEntry, listSnippetParts } from "@twotide/domain";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LABEL_SEPARATOR } from "../../utils/joinLabels";
import { Text } from "../common/Text";

function EntrySnippet({ text, severity, ranges }: HighlightedEntry): ReactNode {
  const { t } = useTranslation("records");
  // `ratedSymptom` starts with the symptom's name in every language, so `ranges` still apply.
  const label = severity ? t(`ratedSymptom.${severity}`, { symptom: text }) : text;

  return listSnippetParts(label, ranges).map((part) =>
    part.isMatch ? (
      <Text key={part.start} weight="semibold" color="warningText" className="bg-warningSoft">
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

export function MatchText({ entries }: { entries: HighlightedEntry[] }): ReactNode {
  return (
    <Text>
      {entries.map((entry, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: entries are stateless, and their text can repeat.
        <Fragment key={index}>
          {index > 0 && LABEL_SEPARATOR}
          <EntrySnippet {...entry} />
        </Fragment>
      ))}
    </Text>
  );
}
