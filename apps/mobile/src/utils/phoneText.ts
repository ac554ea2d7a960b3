/** `0812…` for an Indonesian number. */
export const phoneText = (phone: string): string => phone.replace(/^\+62/, '0');
