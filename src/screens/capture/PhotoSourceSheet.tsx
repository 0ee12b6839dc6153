import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { strings } from '../../i18n';
import type { PhotoSource } from '../../services/photos';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  hasPhoto: boolean;
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  isOpen,
  hasPhoto,
  onSelect,
  onClose,
}: PhotoSourceSheetProps) {
  const text = strings.capture.photo;

  function selectSource(source: PhotoSource) {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={hasPhoto ? text.replaceTitle : text.addTitle}
      onClose={onClose}
    >
      <MenuGroup>
        <MenuRow
          icon="camera"
          iconColor="carbs"
          label={text.camera}
          description={text.cameraHint}
          onPress={() => selectSource('camera')}
        />
        <MenuRow
          icon="images"
          iconColor="protein"
          label={text.library}
          description={text.libraryHint}
          onPress={() => selectSource('library')}
        />
      </MenuGroup>
    </Sheet>
  );
}
