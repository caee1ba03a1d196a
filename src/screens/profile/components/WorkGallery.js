import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Section} from '~components/common';
import {PhotoGrid} from '~components/media';
import {spacing} from '~theme';

const COLUMN_COUNT = 3;

/** @param {{photos: import('~services/generated/apiSchema').PublicWorkPhoto[]}} props */
export const WorkGallery = ({photos}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleButton = photos.length > COLUMN_COUNT && (
    <Button
      isCompact
      variant="link"
      label={isExpanded ? t('pro.showFewer') : t('pro.seeAll', {total: photos.length})}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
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

// The touch target extends beyond the title's line, so the section keeps the usual spacing.
const styles = StyleSheet.create({toggle: {marginVertical: -spacing.sm}});
