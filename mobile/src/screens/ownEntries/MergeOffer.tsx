export default function MergeOffer(): null {
  return null;
}
