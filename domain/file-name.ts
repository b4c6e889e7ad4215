/** Two-byte letters and an extension then still fit a file system's 255 bytes. */
const NAME_LENGTH = 60;

/** A user's title as a name that phones, Windows and an HTTP header all take. */
export function safeFileName(title: string, extension: string): string {
  const words = title.replace(/[\\/:*?"<>|%#]/g, '-').replace(/[\s\p{C}]+/gu, ' ');
  const name = [...words]
    .slice(0, NAME_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return [name || 'export', extension].filter(Boolean).join('.');
}
