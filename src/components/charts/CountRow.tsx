import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import type {ForegroundColor} from '../../theme';
import {Row} from '../ui/Stack';
import {Text} from '../ui/Text';

type Props = {counts: {label: string; count: number; color: ForegroundColor}[]};

/** Large running counts, side by side. */
export function CountRow({counts}: Props): ReactNode {
  const {formatNumber} = useFormatters();
  return (
    <Row gap="sm" isWrapping>
      {counts.map(({label, count, color}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(count)}`}
          style={styles.count}>
          <Text
            variant="display"
            color={color}
            maxFontSizeMultiplier={1.3}
            isCentered>
            {formatNumber(count)}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {flexGrow: 1, minWidth: '20%', gap: 2},
});
