import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PageHeading} from '../../components/layout/PageHeading';
import {Screen, ScrollContent} from '../../components/layout/Screen';
import {ErrorNotice} from '../../components/states/ErrorNotice';
import {OfflineNotice} from '../../components/states/OfflineNotice';
import {Avatar} from '../../components/ui/Avatar';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {FormField} from '../../components/ui/FormField';
import {IconButton} from '../../components/ui/IconButton';
import {Notice} from '../../components/ui/Notice';
import {useSettings} from '../../context/SettingsContext';
import {useAuthentication} from '../../context/StaffSessionContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/types';
import {convertToAppError} from '../../utils/errors';

export function SignInScreen({route}: ScreenProps<'SignIn'>): ReactNode {
  const {institution} = route.params;
  const {t} = useTranslation();
  const {language} = useSettings();
  const isOnline = useIsOnline();
  const {signIn, user} = useAuthentication();
  const expiredUsername =
    institution.id === user?.institutionId ? user.username : undefined;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const schema = z.object({
    username: z.string().trim().min(1, t('signIn.usernameRequired')),
    password: z.string().min(1, t('signIn.passwordRequired')),
  });
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {username: expiredUsername ?? '', password: ''},
  });
  const mutation = useMutation({
    mutationFn: (credentials: z.infer<typeof schema>) =>
      signIn({...credentials, institutionId: institution.id, language}),
  });
  const submitForm = handleSubmit(credentials => {
    if (!mutation.isPending) {
      mutation.mutate(credentials);
    }
  });

  return (
    <Screen title={t('signIn.title')}>
      <ScrollContent>
        <PageHeading
          avatar={<Avatar name={institution.name} size={72} isRound />}
          title={institution.name}
          detail={t('signIn.prompt')}
        />
        {expiredUsername !== undefined && (
          <Notice
            tone="warning"
            icon="clock-alert-outline"
            message={t('errors.token_expired')}
            detail={t('signIn.expiredDetail')}
          />
        )}
        <Card>
          <FormField
            control={control}
            name="username"
            label={t('signIn.username')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            label={t('signIn.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            secureTextEntry={!isPasswordVisible}
            isInvalid={
              convertToAppError(mutation.error).code === 'invalid_credentials'
            }
            onSubmitEditing={() => submitForm()}
            trailing={
              <IconButton
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={t(
                  isPasswordVisible
                    ? 'signIn.hidePassword'
                    : 'signIn.showPassword',
                )}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          <OfflineNotice message={t('offline.signIn')} />
          {isOnline && (
            <ErrorNotice error={mutation.error} onRetry={submitForm} />
          )}
          <Button
            title={t('signIn.submit')}
            onPress={submitForm}
            isLoading={mutation.isPending}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
