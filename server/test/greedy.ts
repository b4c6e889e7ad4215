/** A worker whose jobs never end, by time or by memory. */
export default function run(job: 'spin' | 'swell' | 'answer'): string {
  const hoard = [];
  while (job !== 'answer') if (job === 'swell') hoard.push(Array.from({ length: 10_000 }, () => ({})));
  return 'done';
}
