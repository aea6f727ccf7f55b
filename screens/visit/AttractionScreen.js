export default function AttractionScreen() {
  return null;
}
