import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Card} from './Card';
import {Column, Divider, Row} from './Layout';

/** One placeholder card per entry of `lineCounts`, with that many lines under its heading. */
export const Skeleton = ({lineCounts}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Column accessible gap="md" role="progressbar" aria-label={t('common.loading')}>
      {lineCounts.map((lineCount, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column isFlexible gap="sm">
              <View style={[styles.line, styles.longLine]} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
          {Array.from({length: lineCount}, (_, lineIndex) => (
            <Column key={lineIndex} gap="lg">
              <Divider />
              <Row isSpread>
                <View style={[styles.line, styles.shortLine]} />
                <View style={[styles.line, styles.shortLine]} />
              </Row>
            </Column>
          ))}
        </Card>
      ))}
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  tile: {
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.control,
    height: sizes.touchTarget,
    width: sizes.touchTarget,
  },
  line: {backgroundColor: colors.surfaceTint, borderRadius: radii.round, height: spacing.md},
  longLine: {width: '75%'},
  shortLine: {width: '35%'},
}));
