import AppText from './AppText';

/** The line above a footer's button that says what the button will do. */
export default function FooterNote({ children }) {
  return (
    <AppText variant="caption" isMuted align="center">
      {children}
    </AppText>
  );
}
