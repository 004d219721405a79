export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / 1024)} KB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
