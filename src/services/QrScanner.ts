/** A scanner fills its parent, and shows its own permission and failure states. */
export interface QrScannerProps {
  /** Called once for each code that comes into view. */
  onScan: (text: string) => void;
}
