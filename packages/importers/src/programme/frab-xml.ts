import type { SessionType } from '@conference/domain/programme/records';
import { MINUTE_MS } from '@conference/domain/time/interval';
import { isTimeZone } from '@conference/domain/time/zone';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { compile } from 'html-to-text';
import { Temporal } from 'temporal-polyfill';
import { ImportError, type SourceProgramme, type SourceSession } from './source';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
const DEFAULT_MINUTES = 30;

interface XmlNode {
  [name: string]: XmlNode[] | string | undefined;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  htmlEntities: true,
  // Files that declare entities are refused, so each one left stands for a single character.
  processEntities: { enabled: true, maxTotalExpansions: Infinity, maxExpandedLength: Infinity },
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _leaf, isAttribute) => !isAttribute,
});
const htmlToText = compile({
  wordwrap: false,
  selectors: [{ selector: 'a', options: { hideLinkHrefIfSameAsText: true } }],
});

function children(node: XmlNode | undefined, name: string): XmlNode[] {
  const found = node?.[name];
  return Array.isArray(found) ? found : [];
}

function text(node: XmlNode | undefined, name: string): string {
  const found = node?.[name];
  return typeof found === 'string' ? found.trim() : found?.[0] ? text(found[0], '#text') : '';
}

function minutesOf(clock: string, place: string): number {
  const [, days = 0, hours, minutes] =
    /^(?:(\d+)[:.](?=\d+:\d\d:\d\d$))?(\d+):([0-5]\d)(?::\d\d)?$/.exec(clock) ?? [];
  if (!hours) throw new ImportError(`${place}: "${clock}" is not a time as HH:MM.`);
  return (Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
}

function typeOf(label: string): SessionType {
  if (/\bdemo/i.test(label) && !/democ|demog/i.test(label)) return 'demo';
  if (/panel|podium|mesa redonda/i.test(label)) return 'panel';
  return /talk|lecture|keynote|charla|ponencia/i.test(label) ? 'talk' : 'session';
}

function readable(markup: string): string {
  return /<\/[a-z]|<br/i.test(markup) ? htmlToText(markup) : markup;
}

function parseXml(bytes: Uint8Array): XmlNode {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('The file is larger than 50 MB.');
  let xml: string;
  try {
    xml = new TextDecoder('utf-8', { fatal: true }).decode(bytes).trimStart();
  } catch {
    throw new ImportError(
      'The file is not UTF-8 text. Export the schedule as frab XML again, or save it as UTF-8.',
    );
  }
  if (xml.includes('<!ENTITY'))
    throw new ImportError('The file declares XML entities, which a schedule never needs.');
  const validity = XMLValidator.validate(xml);
  if (validity !== true)
    throw new ImportError(`The file is not whole frab XML. Line ${validity.err.line}: ${validity.err.msg}`);
  const [schedule] = children(parser.parse(xml) as XmlNode, 'schedule');
  if (!schedule) throw new ImportError('The file has no <schedule>, so it is not frab or Pentabarf XML.');
  return schedule;
}

function instantOf(written: string, addedDays: number, timezone: string, place: string): number {
  try {
    if (/T.*(Z|[+-]\d\d(:?\d\d)?)$/.test(written)) return Temporal.Instant.from(written).epochMilliseconds;
    const local = Temporal.PlainDateTime.from(written).add({ days: addedDays });
    return local.toZonedDateTime(timezone, { disambiguation: 'reject' }).epochMilliseconds;
  } catch {
    throw new ImportError(
      `${place}: "${written}" is no date and time, or a clock change in ${timezone} skips or repeats it.`,
    );
  }
}

/** Reads frab or Pentabarf XML. `zone` is used for times without an offset, and wins over the file's own zone. */
export function readFrabXml(
  bytes: Uint8Array,
  zone: { chosen?: string; fallback?: string } = {},
): SourceProgramme {
  const schedule = parseXml(bytes);
  const [conference] = children(schedule, 'conference');
  const timezone = zone.chosen ?? (text(conference, 'time_zone_name') || zone.fallback);
  if (!timezone)
    throw new ImportError('The file names no time zone. Give one, such as --timezone Europe/Madrid.');
  if (!isTimeZone(timezone))
    throw new ImportError(`"${timezone}" is no time zone. Give one, such as --timezone Europe/Madrid.`);
  const dayChange = minutesOf(text(conference, 'day_change') || '00:00', '<day_change>');
  const warnings: string[] = [];

  const readEvent = (event: XmlNode, room: XmlNode, day: XmlNode): SourceSession[] => {
    const title = text(event, 'title');
    const place = `Event ${text(event, '@id') || text(event, '@guid')} ("${title}")`;
    const [date, start, duration] = [text(event, 'date'), text(event, 'start'), text(event, 'duration')];
    if (!date && !start) {
      warnings.push(`${place} has no start, and is left out.`);
      return [];
    }
    const dated = date.length > 10;
    // Pentabarf lists the small hours under the day before. An early morning before `day_change` is not one of them.
    const addedDays = !date && minutesOf(start, place) < Math.min(dayChange, 6 * 60) ? 1 : 0;
    const written = dated ? date : `${date || text(day, '@date')}T${start.replace(/^\d:/, '0$&')}`;
    const startMs = instantOf(written, addedDays, timezone, place);
    if (!title) warnings.push(`${place} has no title, and is called "Untitled".`);
    if (!duration) warnings.push(`${place} has no duration, and lasts ${DEFAULT_MINUTES} minutes.`);
    const speakers = children(children(event, 'persons')[0], 'person').map((person) => text(person, '#text'));
    return [
      {
        sourceId: text(event, '@guid') || text(event, '@id') || null,
        type: typeOf(text(event, 'type')),
        title: title || 'Untitled',
        description: [...new Set([text(event, 'abstract'), text(event, 'description')])]
          .filter(Boolean)
          .map(readable)
          .join('\n\n'),
        track: text(event, 'track'),
        room: text(event, 'room') || text(room, '@name') || null,
        startMs,
        endMs: startMs + (duration ? minutesOf(duration, place) : DEFAULT_MINUTES) * MINUTE_MS,
        speakers: [...new Set(speakers.filter(Boolean))],
        defaulted: [...(title ? [] : ['title']), ...(duration ? [] : ['end'])],
      },
    ];
  };

  const sessions = children(schedule, 'day').flatMap((day) =>
    children(day, 'room').flatMap((room) =>
      children(room, 'event').flatMap((event) => readEvent(event, room, day)),
    ),
  );
  if (sessions.length === 0) throw new ImportError('The file holds no scheduled event.');
  const venueName = text(conference, 'venue') || text(conference, 'city');
  return { name: text(conference, 'title') || 'Conference', venueName, timezone, sessions, warnings };
}
