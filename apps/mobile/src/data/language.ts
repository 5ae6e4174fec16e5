import { bestLanguage, type Language } from '@conference/domain/languages';
import { host } from '../platform/host/host';

export const language: Language = bestLanguage(host.preferredLanguages());
