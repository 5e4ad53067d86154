import type { ReactElement, ReactNode } from "react";
import { SectionList, View } from "react-native";

import { CardSegment } from "../common/CardSegment";
import { Legend, LegendItem, Swatch } from "../common/Legend";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { SummaryRowView } from "./SummaryRowView";
import type { SummaryDocument, SummarySection } from "./summaryDocument";

/** Covers a year of cycles and symptoms, so only long runs of notes render while scrolling. */
const INITIAL_ROW_COUNT = 40;

type SectionHeadingProps = { section: SummarySection; legend: SummaryDocument["legend"] };

function SectionHeading({ section, legend }: SectionHeadingProps): ReactNode {
  const { title, rows, emptyText } = section;
  const description = rows.length === 0 ? emptyText : section.description;

  return (
    <View className="pt-3">
      <CardSegment isFirst isLast={rows.length === 0}>
        <View className="items-start gap-1 pt-4 pb-3">
          <Text role="heading" variant="section">
            {title}
          </Text>
          {description ? (
            <Text variant="secondary" color="textMuted">
              {description}
            </Text>
          ) : null}
          {rows.some(({ bar }) => bar) && (
            <Legend>
              <LegendItem label={legend.period}>
                <Swatch className="bg-period" />
              </LegendItem>
              <LegendItem label={legend.other}>
                <Swatch className="bg-accent opacity-30" />
              </LegendItem>
            </Legend>
          )}
        </View>
      </CardSegment>
    </View>
  );
}

type SummaryListProps = { summary: SummaryDocument; controls: ReactElement };

export function SummaryList({ summary, controls }: SummaryListProps): ReactNode {
  return (
    <SectionList
      sections={summary.sections.map((section) => ({
        ...section,
        key: section.title,
        data: section.rows,
      }))}
      keyExtractor={({ title }) => title}
      renderSectionHeader={({ section }) => (
        <SectionHeading section={section} legend={summary.legend} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={false} isLast={index === section.rows.length - 1}>
          <SummaryRowView {...item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          {controls}
          <SectionLabel>{summary.coverage}</SectionLabel>
          <RowGroup>
            {summary.figures.map(({ label, value, detail }) => (
              <ListRow key={label} isProminent title={label} subtitle={detail} value={value} />
            ))}
          </RowGroup>
        </View>
      }
      ListFooterComponent={
        <Text variant="caption" color="textMuted" className="px-4 pt-4 text-center">
          {summary.disclaimers.join("\n")}
        </Text>
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
    />
  );
}
