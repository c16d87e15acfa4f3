export default function OwnEntriesRow(): null {
  return null;
}
