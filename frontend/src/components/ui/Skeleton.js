import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, sizes } from '../../theme/tokens';
import Card from './Card';
import Column from './Column';
import Row from './Row';

const BODY_HEIGHTS = { list: [0, 0, 0, 0], detail: [120, 60, 0], row: [0] };

/** Placeholder cards in the `shape` of a "list", a "detail" screen or one "row". */
export default function Skeleton({ shape = 'list' }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {BODY_HEIGHTS[shape].map((height, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.block, styles.tile]} />
            <Column gap="sm" flex={1}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          {height > 0 && <View style={[styles.block, { height }]} />}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.field, backgroundColor: colors.divider },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '65%', height: 14 },
  subtitle: { width: '40%', height: 10 },
});
