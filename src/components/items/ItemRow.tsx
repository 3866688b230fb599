import type {ReactNode} from 'react';
import type {Item} from '../../types/api';
import {formatCallNumber} from '../../utils/items';
import {ListRow, type ListRowProps} from '../ui/ListRow';

type Props = Omit<ListRowProps, 'title'> & {item: Item | null; barcode: string};

/** Call number above title. Shows `barcode` if the item or its call number is unknown. */
export function ItemRow({item, barcode, ...rowProps}: Props): ReactNode {
  return (
    <ListRow
      title={(item && formatCallNumber(item)) || barcode}
      titleVariant="callNumber"
      detail={item?.title}
      {...rowProps}
    />
  );
}
