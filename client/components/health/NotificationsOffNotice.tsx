export function NotificationsOffNotice(_props: object) {
  return null;
}
