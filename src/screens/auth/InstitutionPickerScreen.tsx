import {makeStyles} from '@rneui/themed';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDebounce} from 'use-debounce';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {ScrollContent} from '../../components/layout/Screen';
import {MAX_BAR_FONT_SCALE} from '../../components/layout/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryFallback} from '../../components/states/QueryFallback';
import {Avatar} from '../../components/ui/Avatar';
import {ListCard} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {ListRow} from '../../components/ui/ListRow';
import {SEARCH_DEBOUNCE_MS, SearchField} from '../../components/ui/SearchField';
import {Section} from '../../components/ui/Section';
import {Column, Row} from '../../components/ui/Stack';
import {Text} from '../../components/ui/Text';
import {Touchable} from '../../components/ui/Touchable';
import {useAuthentication} from '../../context/StaffSessionContext';
import type {RootStackParamList, ScreenProps} from '../../navigation/types';
import {radius, spacing, type Tone} from '../../theme';

const AVATAR_TONES: Tone[] = [
  'success',
  'transit',
  'warning',
  'info',
  'neutral',
];

export function InstitutionPickerScreen({
  navigation,
}: ScreenProps<'InstitutionPicker'>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {api, lastInstitution} = useAuthentication();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const institutionsQuery = useQuery({
    queryKey: ['institutions', query],
    queryFn: () => api.listInstitutions(query),
    placeholderData: keepPreviousData,
  });
  const institutions = institutionsQuery.data;

  const renderRow = (
    {id, name}: RootStackParamList['SignIn']['institution'],
    tone?: Tone,
  ): ReactNode => (
    <ListRow
      key={id}
      title={name}
      leading={<Avatar name={name} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('SignIn', {institution: {id, name}})}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDarkSurface />
      <Column style={[styles.header, {paddingTop: insets.top + spacing.xl}]}>
        <Row>
          <View style={styles.logo}>
            <Icon name="bookshelf" size={30} style={styles.logoIcon} />
          </View>
          <Text
            role="heading"
            variant="display"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Stackhand
          </Text>
        </Row>
        <Text color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('institutions.prompt')}
        </Text>
        <SearchField
          label={t('institutions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <ScrollContent>
        {lastInstitution && query === '' && (
          <Section title={t('institutions.lastUsed')}>
            <ListCard>{renderRow(lastInstitution)}</ListCard>
          </Section>
        )}
        {!institutions && (
          <QueryFallback
            query={institutionsQuery}
            offlineTitle={t('offline.signIn')}
            offlineMessage={t('offline.connect')}
          />
        )}
        {institutions?.length === 0 && (
          <EmptyState
            icon="magnify-close"
            title={t('institutions.noMatch')}
            message={t('institutions.noMatchGuidance')}
          />
        )}
        {institutions && institutions.length > 0 && (
          <Section
            title={t(
              query === '' ? 'institutions.all' : 'institutions.matches',
            )}>
            <ListCard>
              {institutions.map((institution, index) =>
                renderRow(
                  institution,
                  AVATAR_TONES[index % AVATAR_TONES.length],
                ),
              )}
            </ListCard>
          </Section>
        )}
        <Touchable
          onPress={() => navigation.navigate('Application')}
          style={[styles.applicationLink, {marginBottom: insets.bottom}]}>
          <Text variant="detail" color="secondaryText" isCentered>
            {t('institutions.notListed')}{' '}
            <Text variant="label" color="info">
              {t('application.title')}
            </Text>
          </Text>
        </Touchable>
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1},
  header: {padding: spacing.lg, backgroundColor: colors.header},
  logo: {
    padding: 9,
    borderRadius: radius.card,
    backgroundColor: colors.onPrimary,
  },
  logoIcon: {color: colors.primary},
  applicationLink: {marginTop: 'auto'},
}));
