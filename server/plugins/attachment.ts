import { foldText } from '@cbq/domain/text';

/** A Content-Disposition header, with a plain name for the clients that do not read UTF-8. */
export function attachment(fileName: string): string {
  const encoded = encodeURIComponent(fileName).replace(
    /['()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${foldText(fileName).replace(/[^\w .()-]/g, '_')}"; filename*=UTF-8''${encoded}`;
}
