import { AppText, Card, Column, IconTile, Row } from '../ui';

/**
 * Says where a job stands. `children` go below the text.
 *
 *   <StatusCard icon="time" tone="warning" title={title} message={message} />
 */
export default function StatusCard({ icon, tone = 'brand', title, message, children }) {
  return (
    <Card variant={tone === 'brand' ? 'tinted' : 'plain'}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" flex={1}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" isMuted>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
