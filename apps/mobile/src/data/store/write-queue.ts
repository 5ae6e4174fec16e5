import type { Disk, Document, Shelf } from './disk';

/** Writes to disk in order. What a full or damaged disk refused is kept and goes out with the next write. */
export class WriteQueue {
  private readonly waiting: Record<Shelf, Map<string, Document>> = {
    snapshots: new Map(),
    records: new Map(),
  };
  private lastFlush: Promise<void> = Promise.resolve();
  private readonly disk: () => Promise<Disk>;
  private readonly onOutcome: (saved: boolean) => void;

  constructor(disk: () => Promise<Disk>, onOutcome: (saved: boolean) => void) {
    this.disk = disk;
    this.onOutcome = onOutcome;
  }

  has(shelf: Shelf, id: string): boolean {
    return this.waiting[shelf].has(id);
  }

  add(shelf: Shelf, documents: readonly Document[]): Promise<void> {
    for (const document of documents) this.waiting[shelf].set(document.id, document);
    return this.flush();
  }

  /** Never rejects: a failure is reported through `onOutcome`. */
  flush(): Promise<void> {
    return (this.lastFlush = this.lastFlush.then(async () => {
      // Records go first and alone, so a disk with no room for a programme still takes a star.
      const savedRecords = await this.flushShelf('records');
      this.onOutcome((await this.flushShelf('snapshots')) && savedRecords);
    }));
  }

  private async flushShelf(shelf: Shelf): Promise<boolean> {
    const waiting = this.waiting[shelf];
    const documents = [...waiting.values()];
    if (documents.length === 0) return true;
    try {
      await (await this.disk()).write(shelf, documents);
    } catch {
      return false;
    }
    for (const document of documents) if (waiting.get(document.id) === document) waiting.delete(document.id);
    return true;
  }
}
