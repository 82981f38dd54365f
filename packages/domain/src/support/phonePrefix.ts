import parsePhoneNumber from 'libphonenumber-js/min';

/** "+44 " from the clinic's number, to start a member's with. A local number gives nothing. */
export function phonePrefixOf(clinicNumber: string): string {
  const number = parsePhoneNumber(clinicNumber);
  return number ? `+${number.countryCallingCode} ` : '';
}
