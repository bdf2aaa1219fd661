export default function WorkshopsScreen() {
  return null;
}
