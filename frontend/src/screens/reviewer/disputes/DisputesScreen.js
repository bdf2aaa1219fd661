export default function DisputesScreen() {
  return null;
}
