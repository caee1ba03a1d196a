import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider, MenuRow, Sheet, SheetTitle} from '~components/common';
import {PostButton} from './PostButton';

/** A client's Post button, which offers both kinds of post. */
export const PostMenuButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openForm = routeName => {
    setIsMenuOpen(false);
    navigation.navigate(routeName);
  };

  return (
    <>
      <PostButton onPress={() => setIsMenuOpen(true)} />
      <Sheet isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        <SheetTitle>{t('posts.menuTitle')}</SheetTitle>
        <MenuRow
          icon="tools"
          label={t('posts.menuJob')}
          hint={t('posts.menuJobHint')}
          onPress={() => openForm('PostJob')}
        />
        <Divider />
        <MenuRow
          icon="truck-outline"
          label={t('posts.menuRequest')}
          hint={t('posts.menuRequestHint')}
          onPress={() => openForm('PostRequest')}
        />
      </Sheet>
    </>
  );
};
