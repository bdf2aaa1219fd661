export default function PayoutsScreen() {
  return null;
}
