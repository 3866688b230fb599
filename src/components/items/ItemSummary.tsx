import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Item} from '../../types/api';
import {BadgeRow} from '../ui/Badge';
import {Column, Row} from '../ui/Stack';
import {Text} from '../ui/Text';
import {SpineLabel} from './SpineLabel';

type Props = PropsWithChildren<{item: Item; showsBarcode?: boolean}>;

/** Spine label, title and author. `children` are badges. */
export function ItemSummary({item, showsBarcode, children}: Props): ReactNode {
  return (
    <Row style={styles.summary}>
      <SpineLabel item={item} />
      <Column gap="xs" isExpanded>
        <Text variant="itemTitle" numberOfLines={3}>
          {item.title}
        </Text>
        {item.author !== '' && (
          <Text variant="detail" color="secondaryText" numberOfLines={2}>
            {item.author}
          </Text>
        )}
        {showsBarcode && (
          <Text variant="detail" color="secondaryText">
            {item.barcode}
          </Text>
        )}
        {children && <BadgeRow>{children}</BadgeRow>}
      </Column>
    </Row>
  );
}

// The height of a four-line spine label, so that consecutive scan results rarely resize.
const styles = StyleSheet.create({summary: {minHeight: 86}});
