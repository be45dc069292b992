export function HomePointSheet(_props: { onClose: () => void }): null {
  return null;
}
