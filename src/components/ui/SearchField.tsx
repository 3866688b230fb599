import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {InputFrame} from './InputFrame';

const MAX_QUERY_LENGTH = 200;
/** The pause in typing after which a search is sent. */
export const SEARCH_DEBOUNCE_MS = 150;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({label, value, onChangeText}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      appearance="plain"
      icon="magnify"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
