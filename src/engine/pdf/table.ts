/**
 * A map for object numbers. A Map of a million entries takes five times the memory, and stops the
 * thread whenever it grows.
 */
const PAGE_BITS = 8;
const PAGE_SIZE = 1 << PAGE_BITS;
const IN_PAGE = PAGE_SIZE - 1;
/** Real numbers lie close together and below this one (ISO 32000-1, C.2). */
const LARGEST_PAGED = 2 ** 23 - 1;

export class Table<Value, Key extends number | object = number> {
  size = 0;
  private readonly pages = new Map<number, (Value | undefined)[]>();
  private readonly others = new Map<Key, Value>();

  get(key: Key): Value | undefined {
    return typeof key === "number" && key === (key & LARGEST_PAGED)
      ? this.pages.get(key >> PAGE_BITS)?.[key & IN_PAGE]
      : this.others.get(key);
  }

  has(key: Key): boolean {
    return this.get(key) !== undefined;
  }

  /** Undefined removes the entry. */
  set(key: Key, value: Value | undefined): void {
    let wasThere: boolean;
    if (typeof key === "number" && key === (key & LARGEST_PAGED)) {
      let page = this.pages.get(key >> PAGE_BITS);
      if (!page) {
        page = new Array<Value | undefined>(PAGE_SIZE);
        this.pages.set(key >> PAGE_BITS, page);
      }
      wasThere = page[key & IN_PAGE] !== undefined;
      page[key & IN_PAGE] = value;
    } else {
      wasThere = this.others.delete(key);
      if (value !== undefined) {
        this.others.set(key, value);
      }
    }
    this.size += (value === undefined ? 0 : 1) - (wasThere ? 1 : 0);
  }

  /** The entries whose keys are numbers, in ascending order, and few enough at a time to rest between. */
  *batches(): Iterable<[number, Value][]> {
    for (const [number, page] of [...this.pages].sort(([a], [b]) => a - b)) {
      const batch: [number, Value][] = [];
      for (let at = 0; at < PAGE_SIZE; at++) {
        const value = page[at];
        if (value !== undefined) {
          batch.push([number * PAGE_SIZE + at, value]);
        }
      }
      yield batch;
    }
    const others = [...this.others]
      .flatMap(([key, value]): [number, Value][] => (typeof key === "number" ? [[key, value]] : []))
      .sort(([a], [b]) => a - b);
    for (let start = 0; start < others.length; start += PAGE_SIZE) {
      yield others.slice(start, start + PAGE_SIZE);
    }
  }
}
