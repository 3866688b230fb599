import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {Avatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';

/** Explains why only manual entry is available. */
export function CameraNotice({
  cameraState,
}: {
  cameraState: 'denied' | 'unavailable';
}): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useDeviceServices();
  return (
    <Card>
      <ListRow
        isFlush
        title={t(`scanner.camera.${cameraState}`)}
        detail={t('scanner.manualOnly')}
        leading={<Avatar icon="camera-off-outline" tone="warning" />}
      />
      {cameraState === 'denied' && (
        <Button
          title={t('scanner.openSettings')}
          onPress={openSystemSettings}
          isSecondary
        />
      )}
    </Card>
  );
}
