// The first pattern that matches a notification's kind applies.
const ICON_RULES = [
  [/^emergency_/, 'warning', 'error'],
  [/^chat_/, 'chatbubble', 'primary'],
  [/^dispute_|_escalated$/, 'flag', 'warning'],
  [/_(rejected|suspended|approval_expired)$/, 'alert-circle', 'error'],
  [/_(approved|reinstated)$/, 'shield-checkmark', 'success'],
  [/_(accepted|marked_done|confirmed)$/, 'checkmark-circle', 'success'],
  [/_(released|refunded)$/, 'wallet', 'success'],
  [/_(overdue|expiring)$/, 'time', 'warning'],
  [/_(cancelled|expired|not_chosen|closed|ended)$/, 'close-circle', 'neutral'],
  [/_submitted$/, 'document-text', 'primary'],
  [/_on_the_way$/, 'navigate', 'primary'],
  [/_(arrived|started)$/, 'construct', 'primary'],
  [/^(service|appointment)_/, 'calendar', 'primary'],
  [/^offer_/, 'pricetag', 'primary'],
  [/^review_/, 'star', 'warning'],
  [/^team_|invitation/, 'people', 'primary'],
];

/** Returns the props of an `IconTile`. A newer server can send a kind that has no rule. */
export function getNotificationIcon(kind) {
  const [, icon = 'notifications', tone = 'primary'] =
    ICON_RULES.find(([pattern]) => pattern.test(kind)) ?? [];
  return { icon, tone };
}
