import {useTranslation} from 'react-i18next';
import {sizes} from '~theme';
import {Icon} from './Icon';
import {Row} from './Layout';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export const Stars = ({starCount}) => {
  const {t} = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('review.starCount', {count: starCount})} gap={null}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= starCount ? 'star' : 'star-outline'}
          size={sizes.iconSmall}
          color="star"
        />
      ))}
    </Row>
  );
};
