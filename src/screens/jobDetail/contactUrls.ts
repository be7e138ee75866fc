/** Takes the first number in `text`, and drops the trunk prefix of "+49 (0) 30 123". */
export const toPhoneUrl = (text: string): string => {
  const number = /(\+ ?)?\(?\d[\d\s()./–-]*/.exec(text)?.[0] ?? '';
  const dialable = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialable.replace(/[^\d+]/g, '')}`;
};

export const toMailUrl = (address: string): string =>
  `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
