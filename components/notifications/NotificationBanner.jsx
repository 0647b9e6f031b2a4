export default function NotificationBanner() {
  return null;
}
