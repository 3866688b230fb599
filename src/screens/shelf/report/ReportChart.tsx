import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {REPORT_LIST_TONES} from '../../../components/appearances';
import {RingChart} from '../../../components/charts/RingChart';
import {Card} from '../../../components/ui/Card';
import {Column, Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {radius} from '../../../theme';
import type {WorkSessionKind} from '../../../types/api';
import type {ReportList} from '../../../types/reports';
import {sumNumbers} from '../../../utils/arrays';
import {countCheckedRows, summarizeReport} from '../../../utils/reports';

/** With less room than this, the legend wraps below the chart. */
const MIN_LEGEND_WIDTH = 150;

export function ReportChart({
  kind,
  lists,
}: {
  kind: WorkSessionKind;
  lists: ReportList[];
}): ReactNode {
  const {t} = useTranslation();
  const {tones} = useTheme().theme.colors;
  const {fontScale} = useWindowDimensions();
  const {formatNumber, formatPercent} = useFormatters();
  const segments = lists.map(({name, rows}, index) => {
    const tone = REPORT_LIST_TONES[name];
    const isToneRepeated = lists
      .slice(0, index)
      .some(list => REPORT_LIST_TONES[list.name] === tone);
    return {
      label: t(`report.lists.${name}`),
      tone,
      count: rows.length,
      opacity: isToneRepeated ? 0.5 : 1,
    };
  });
  const checkedCount = countCheckedRows(summarizeReport(lists));
  const totalCount = sumNumbers(segments.map(({count}) => count));

  return (
    <Card>
      <Row gap="lg" isWrapping style={styles.content}>
        {kind === 'shelfReading' ? (
          <RingChart
            segments={segments}
            value={formatPercent(checkedCount / Math.max(totalCount, 1))}
            caption={t('report.checked')}
          />
        ) : (
          <RingChart
            segments={segments}
            value={formatNumber(checkedCount)}
            caption={t('report.scanned')}
          />
        )}
        <Column
          style={[styles.legend, {flexBasis: MIN_LEGEND_WIDTH * fontScale}]}>
          {segments.map(({label, tone, count, opacity}) => (
            <Row
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${formatNumber(count)}`}
              gap="sm">
              <View
                style={[
                  styles.dot,
                  {backgroundColor: tones[tone].chart, opacity},
                ]}
              />
              <Text style={styles.label}>{label}</Text>
              <Text style={styles.count}>{formatNumber(count)}</Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  legend: {flexGrow: 1, flexShrink: 1},
  dot: {width: 10, height: 10, borderRadius: radius.pill},
  label: {flex: 1, fontSize: 15},
  count: {flexShrink: 0, fontWeight: '700'},
});
