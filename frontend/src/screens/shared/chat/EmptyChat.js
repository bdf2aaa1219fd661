import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

/**
 * Addresses the workshop, because it always writes first. An inverted list passes the `style` that
 * turns its empty component upright.
 */
export default function EmptyChat({ isReadOnly, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, style]}>
      <EmptyState
        icon="chatbubbles"
        title={t('chat.emptyTitle')}
        message={!isReadOnly && t('chat.emptyMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
