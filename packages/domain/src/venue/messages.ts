import type { Language } from '../languages';
import { defineMessages } from '../messages';
import type { PinSymbol } from './pins';
import type { Drawing } from './plan';

const messages = defineMessages({
  en: {
    groundFloor: 'Ground floor',
    floor: 'Floor {{level}}',
    room: 'Room',
    stand: 'Stand',
    toilets: 'Toilets',
    accessible_toilets: 'Accessible toilets',
    lift: 'Lifts',
    food: 'Food',
    information: 'Information',
    first_aid: 'First aid',
    other: 'Service',
  },
  es: {
    groundFloor: 'Planta baja',
    floor: 'Planta {{level}}',
    room: 'Sala',
    stand: 'Estand',
    toilets: 'Aseos',
    accessible_toilets: 'Aseos accesibles',
    lift: 'Ascensores',
    food: 'Comida',
    information: 'Información',
    first_aid: 'Primeros auxilios',
    other: 'Servicio',
  },
  ca: {
    groundFloor: 'Planta baixa',
    floor: 'Planta {{level}}',
    room: 'Sala',
    stand: 'Estand',
    toilets: 'Lavabos',
    accessible_toilets: 'Lavabos accessibles',
    lift: 'Ascensors',
    food: 'Menjar',
    information: 'Informació',
    first_aid: 'Primers auxilis',
    other: 'Servei',
  },
});

/** The plan's own words for a floor match the building's signs, so they come first. */
export function floorName(
  level: number,
  { floorNames }: Pick<Drawing, 'floorNames'>,
  language: Language,
): string {
  const t = messages(language);
  return (
    floorNames.find((floor) => floor.level === level)?.name ??
    (level === 0 ? t('groundFloor') : t('floor', { level }))
  );
}

export function symbolName(symbol: PinSymbol, language: Language): string {
  return messages(language)(symbol);
}
