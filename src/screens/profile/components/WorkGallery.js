import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Section} from '~components/common';
import {PhotoGrid} from '~components/media';

const COLUMN_COUNT = 3;

export const WorkGallery = ({photos}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleButton = photos.length > COLUMN_COUNT && (
    <Button
      isCompact
      variant="link"
      label={isExpanded ? t('pro.showFewer') : t('pro.seeAll', {total: photos.length})}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <Section title={t('pro.workPhotos')} action={toggleButton}>
      {photos.length > 0 ? (
        <PhotoGrid
          photos={photos}
          columnCount={COLUMN_COUNT}
          visibleCount={isExpanded ? photos.length : COLUMN_COUNT}
        />
      ) : (
        <Banner tone="muted" icon="image-outline" message={t('pro.noPhotos')} />
      )}
    </Section>
  );
};
