export default function WorkshopHomeScreen() {
  return null;
}
