export default function HotelScreen() {
  return null;
}
