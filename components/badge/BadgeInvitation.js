export default function BadgeInvitation() {
  return null;
}
