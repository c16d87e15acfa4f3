export default function BackupRow(): null {
  return null;
}
