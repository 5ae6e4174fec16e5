import type { SessionType } from '@conference/domain/programme/records';

/** A file that cannot be imported. The message names the cause and the place. */
export class ImportError extends Error {}

export interface SourceSession {
  sourceId: string | null;
  type: SessionType;
  title: string;
  description: string;
  track: string;
  room: string | null;
  startMs: number;
  endMs: number;
  speakers: string[];
  /** The fields that the file lacked. */
  defaulted: string[];
}

/** A programme as a file gives it, before it has our ids. */
export interface SourceProgramme {
  name: string;
  venueName: string;
  timezone: string;
  sessions: SourceSession[];
  warnings: string[];
}
