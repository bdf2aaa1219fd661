import { View } from 'react-native';
import { AppText } from '../../../components/ui';

export default function ChangeItem({ label, value, note }) {
  return (
    <View>
      <AppText variant="captionStrong" isMuted>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
      {Boolean(note) && (
        <AppText variant="caption" isMuted>
          {note}
        </AppText>
      )}
    </View>
  );
}
