import { createQueryClient } from '@pannio/frontend/src/api/queryClient';
import { IconButton, ScreenHeader, SegmentedControl } from '@pannio/frontend/src/components/ui';
import { paperTheme } from '@pannio/frontend/src/theme/libraryThemes';
import { colors, spacing } from '@pannio/frontend/src/theme/tokens';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import EmailPanel from './EmailPanel';
import LoginPanel from './LoginPanel';
import PositionPanel from './PositionPanel';
import PushPanel from './PushPanel';

const PANELS = { Logins: LoginPanel, Mail: EmailPanel, Pushes: PushPanel, Position: PositionPanel };
const PANEL_OPTIONS = Object.keys(PANELS).map((name) => ({ value: name, label: name }));

const queryClient = createQueryClient();

/** `onOpenPath` opens a link in the app. `onClose` is null where the menu is always shown. */
export default function DevMenu({ onOpenPath, onClose }) {
  const [panelName, setPanelName] = useState('Logins');
  const Panel = PANELS[panelName];
  return (
    <SafeAreaProvider style={styles.menu}>
      <ThemeProvider theme={paperTheme}>
        <QueryClientProvider client={queryClient}>
          <ScreenHeader
            title="Dev menu"
            subtitle="Not part of the released app"
            left={null}
            right={onClose && <IconButton icon="close" label="Close dev menu" onPress={onClose} />}
          />
          <View style={styles.tabs}>
            <SegmentedControl options={PANEL_OPTIONS} value={panelName} onChange={setPanelName} />
          </View>
          <Panel onOpenPath={onOpenPath} onDone={() => onClose?.()} />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.background },
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
