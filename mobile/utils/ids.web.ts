import { v4 } from 'uuid';

// The browser's own `randomUUID` is missing on plain HTTP, which a small firm's network may use.
export const newId = (): string => v4();
