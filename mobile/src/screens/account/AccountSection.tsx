export default function AccountSection(): null {
  return null;
}
