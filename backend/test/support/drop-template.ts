export default function dropTemplate() {
  return globalThis.templateDatabase.drop();
}
