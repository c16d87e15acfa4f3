/** For a record that is kept out of the launch: opens it on first use, and again if that failed. */
export function openOnce({ open }: { open(): Promise<void> }): () => Promise<void> {
  let opening: Promise<void> | undefined;
  return () => (opening = opening?.catch(open) ?? open());
}
