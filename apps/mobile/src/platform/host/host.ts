import brand from '../../../brand.json';
import type { Host } from './types';

export const host: Host = {
  serverUrl: brand.serverUrl,
  appVersion: brand.version,
  linkPrefixes: [`${brand.scheme}://`, `https://${brand.linkDomain}`],
  sharesStore: false,
  preferredLanguages: () => [new Intl.DateTimeFormat().resolvedOptions().locale],
  exclusively: (_name, work) => work(),
  afterPaint: (work) => void requestAnimationFrame(() => setTimeout(work, 0)),
  declareLanguage: () => undefined,
};
