export default function LogOutRow() {
  return null;
}
