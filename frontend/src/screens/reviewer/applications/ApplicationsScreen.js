export default function ApplicationsScreen() {
  return null;
}
