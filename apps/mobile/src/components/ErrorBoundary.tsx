import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { t } from '../locales/translate';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';

/** Keeps a fault in one screen, such as a mangled deep link, from blanking the whole app. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title={t('common.loadFailed')}>
        <Placeholder
          icon={CircleAlertIcon}
          tone="bad"
          title={t('common.crashed')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
