import { decodeHTMLStrict } from 'entities/decode';

// The library throws on a number of some hundreds of digits. No real entity is over 31 characters.
export const decodeEntities = (text) =>
  text.replace(/&#?\w{1,31};/g, (entity) => decodeHTMLStrict(entity));
