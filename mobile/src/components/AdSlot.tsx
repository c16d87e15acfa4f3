export default function AdSlot(): null {
  return null;
}
