import {useTheme} from '@rneui/themed';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './states/EmptyState';
import {Button} from './ui/Button';
import {Column} from './ui/Stack';

type State = {hasError: boolean};

function CrashMessage({onRestart}: {onRestart: () => void}): ReactNode {
  const {t} = useTranslation();
  const backgroundColor = useTheme().theme.colors.background;
  return (
    <Column isExpanded style={{backgroundColor}}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button title={t('crash.restart')} icon="refresh" onPress={onRestart} />
      </EmptyState>
    </Column>
  );
}

/** After a render error, offers to mount `children` again, which reloads the stored work. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
