export default function DailyStrip(): null {
  return null;
}
