export default function SearchScreen(): null {
  return null;
}
