/** The Croatian tax ID: 11 digits, the last an ISO 7064 MOD 11,10 check digit. */
export function isValidOib(oib: string): boolean {
  if (!/^\d{11}$/.test(oib)) return false;
  let carry = 10;
  for (const digit of oib.slice(0, 10)) carry = (((carry + Number(digit)) % 10 || 10) * 2) % 11;
  return (11 - carry) % 10 === Number(oib[10]);
}
