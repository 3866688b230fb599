import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {LeaveConfirmation} from '../../components/layout/LeaveConfirmation';
import {Screen, ScrollContent} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorNotice} from '../../components/states/ErrorNotice';
import {OfflineNotice} from '../../components/states/OfflineNotice';
import {Button} from '../../components/ui/Button';
import {Card, ListCard} from '../../components/ui/Card';
import {FormField} from '../../components/ui/FormField';
import {Section} from '../../components/ui/Section';
import {RadioRow} from '../../components/ui/SelectionRows';
import {Text} from '../../components/ui/Text';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useApi} from '../../context/StaffSessionContext';
import {createEmailSchema} from '../../i18n/fieldSchemas';
import type {ScreenProps} from '../../navigation/types';
import type {ActivationApplication} from '../../types/api';
import {librarySystemSchema} from '../../types/apiSchemas';

const MAX_NAME_LENGTH = 200;

type FormValues = Pick<
  ActivationApplication,
  'name' | 'contactEmail' | 'librarySystem'
> & {systemBaseUrl: string};

function createFormSchema(t: TFunction): z.ZodType<FormValues, FormValues> {
  return z
    .object({
      name: z.string().trim().min(1, t('application.nameRequired')),
      contactEmail: createEmailSchema(t),
      librarySystem: librarySystemSchema,
      systemBaseUrl: z.string().trim(),
    })
    .refine(
      values =>
        values.librarySystem === 'builtin' ||
        /^https:\/\/\S+$/i.test(values.systemBaseUrl),
      {
        path: ['systemBaseUrl'],
        error: t('application.addressInvalid'),
      },
    );
}

export function ApplicationScreen({
  navigation,
}: ScreenProps<'Application'>): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const {getTimeZone} = useDeviceServices();
  const {control, handleSubmit, formState} = useForm<FormValues>({
    resolver: zodResolver(createFormSchema(t)),
    defaultValues: {
      name: '',
      contactEmail: '',
      librarySystem: 'builtin',
      systemBaseUrl: '',
    },
  });
  const systemField = useController({control, name: 'librarySystem'}).field;
  const isRemoteSystem = systemField.value !== 'builtin';
  const mutation = useMutation({
    mutationFn: (values: FormValues) =>
      api.submitApplication({
        ...values,
        systemBaseUrl: isRemoteSystem ? values.systemBaseUrl : null,
        timeZone: getTimeZone(),
      }),
  });
  const submitForm = handleSubmit(values => mutation.mutate(values));

  if (mutation.isSuccess) {
    return (
      <Screen
        title={t('application.title')}
        footer={
          <Button
            title={t('common.done')}
            onPress={navigation.goBack}
            isExpanded
          />
        }>
        <ScrollContent>
          <EmptyState
            icon="check"
            tone="success"
            title={t('application.sent')}
            message={t('application.sentGuidance', {
              name: mutation.data.name,
              email: mutation.variables.contactEmail,
            })}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('application.title')}
      footerNotice={<ErrorNotice error={mutation.error} onRetry={submitForm} />}
      footer={
        <Button
          title={t('application.submit')}
          onPress={submitForm}
          isLoading={mutation.isPending}
          isExpanded
        />
      }>
      <ScrollContent>
        <Text variant="detail" color="secondaryText">
          {t('application.introduction')}
        </Text>
        <OfflineNotice message={t('offline.application')} />
        <Card>
          <FormField
            control={control}
            name="name"
            label={t('application.name')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
          <FormField
            control={control}
            name="contactEmail"
            label={t('application.contactEmail')}
            inputMode="email"
            autoComplete="email"
          />
        </Card>
        <Section title={t('application.librarySystem')}>
          <ListCard>
            {librarySystemSchema.options.map(system => (
              <RadioRow
                key={system}
                title={t(`application.systems.${system}.name`)}
                detail={t(`application.systems.${system}.detail`)}
                isSelected={system === systemField.value}
                onPress={() => systemField.onChange(system)}
              />
            ))}
          </ListCard>
        </Section>
        {isRemoteSystem && (
          <Card>
            <FormField
              control={control}
              name="systemBaseUrl"
              label={t('application.address')}
              inputMode="url"
              placeholder="https://"
            />
          </Card>
        )}
      </ScrollContent>
      <LeaveConfirmation
        isRequired={formState.isDirty}
        message={t('application.leaveMessage')}
      />
    </Screen>
  );
}
