import {useTranslation} from 'react-i18next';
import {Button, ErrorBanner} from '~components/common';
import {PermissionHint} from '~components/forms';
import {usePlatform} from '~context/PlatformContext';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {usePermission} from '~hooks/usePermission';
import {assignErrorCode} from '~utils/AppError';
import {roundCoordinates} from '~utils/coordinates';

export const CurrentLocationButton = ({variant, onLocate, onDeny}) => {
  const {t} = useTranslation();
  const {location} = usePlatform();
  const {isDenied, requestPermission} = usePermission('location');

  const {runAction, isPending, error} = useAsyncAction(async () => {
    if (await requestPermission()) {
      const position = await assignErrorCode(location.getCurrentPosition(), 'location_failed');
      onLocate(roundCoordinates(position));
    } else {
      onDeny?.();
    }
  });

  if (isDenied) {
    return <PermissionHint icon="crosshairs-off" message={t('location.denied')} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant={variant}
        icon="crosshairs-gps"
        label={t('location.useCurrent')}
        isBusy={isPending}
        onPress={runAction}
      />
    </>
  );
};
