export default function BadgeScreen() {
  return null;
}
