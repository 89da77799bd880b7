export function RelatedContent() {
  return null;
}
