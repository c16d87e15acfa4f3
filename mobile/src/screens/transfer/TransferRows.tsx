export default function TransferRows(): null {
  return null;
}
