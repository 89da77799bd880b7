export function ReportButton() {
  return null;
}
