import { Banner } from '../../components/ui/Banner';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import type { PhotoCapture } from './usePhotoCapture';
import type { VoiceCapture } from './useVoiceCapture';

interface CaptureNoticesProps {
  photo: PhotoCapture;
  voice?: VoiceCapture;
}

/** The notes for a denied permission and for a failed photo or recording. */
export function CaptureNotices({ photo, voice }: CaptureNoticesProps) {
  const { systemSettings } = useServices();
  const text = strings.capture;
  const settingsAction = {
    label: strings.common.openSettings,
    onPress: () => void systemSettings.openSettings().catch(showErrorToast),
  };

  return (
    <>
      {photo.status === 'denied' && (
        <Banner
          icon="camera"
          title={text.photo.deniedTitle}
          message={text.photo.deniedMessage}
          action={settingsAction}
        />
      )}
      {photo.status === 'failed' && <Banner tone="danger" message={text.photo.failed} />}
      {voice?.status === 'denied' && (
        <Banner
          icon="mic-off"
          title={text.voice.deniedTitle}
          message={text.voice.deniedMessage}
          action={settingsAction}
        />
      )}
      {voice?.status === 'failed' && <Banner tone="danger" message={text.voice.failed} />}
    </>
  );
}
