/** A tree of fields, bookmarks or tags, from which the branches that lead to some pages are taken. */
import { PDFArray, type PDFDict, PDFNull, type PDFObject } from "@cantoo/pdf-lib";
import type { Graph } from "@/engine/pdf/graph";
import { asDict, key } from "@/engine/pdf/objects";
import { ObjectSet } from "@/engine/pdf/objectSet";
import { glance, type Identity, identityIn } from "@/engine/pdf/objectStore";
import { pacedEach } from "@/engine/pdf/paced";
import { isPageNode } from "@/engine/pdf/pageTree";
import { Table } from "@/engine/pdf/table";
import { ByPage, type PageRange, type Withheld } from "./part";

export interface Node {
  /** In the order of reading: a node comes before its kids. */
  order: number;
  parent: Node | undefined;
  /** As its parent lists it: a reference, or the object itself. */
  value: PDFObject;
  /** Of its dictionary. A tree of a million tags cannot hold them all. */
  identity: Identity | undefined;
  /** Its dictionary was listed before, and its kids are there. */
  isRepeat: boolean;
  kidCount: number;
}

/** Returns the kids. */
export type Visit = (node: Node, dict: PDFDict | undefined) => PDFObject[];

/** The items of a list as they are stored, references unresolved. A lone value counts as one. */
export function listedAt(dict: PDFDict | undefined, name: string): PDFObject[] {
  const stored = dict?.get(key(name));
  const value = dict && glance(dict.context, stored);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return stored && value && value !== PDFNull ? [stored] : [];
}

export class Tree {
  private nodeCount = 0;
  private readonly placed = new ByPage<Node>();
  private readonly seen: ObjectSet;

  constructor(
    private readonly graph: Graph,
    private readonly withheld: Withheld,
  ) {
    this.seen = new ObjectSet(graph.context);
  }

  dictOf({ value }: Node): PDFDict | undefined {
    return asDict(this.graph.context.lookup(value));
  }

  has(dict: PDFDict): boolean {
    return this.seen.has(dict);
  }

  /** Adds `root` and all below it. `visit` meets each node in order, as `read` gives it. */
  async grow(
    root: PDFObject,
    visit: Visit,
    read = (value: PDFObject): PDFObject | undefined => this.graph.context.lookup(value),
  ): Promise<void> {
    const { context, discarded, pacer } = this.graph;
    const stack: { parent?: Node; kids: Iterator<PDFObject> }[] = [{ kids: [root].values() }];
    for (let level; (level = stack.at(-1));) {
      if (pacer.isDue) {
        await pacer.rest();
      }
      const { parent, kids } = level;
      const { done, value } = kids.next();
      if (done) {
        stack.pop();
        continue;
      }
      const dict = asDict(read(value));
      if (dict && (discarded.has(dict) || isPageNode(dict))) {
        continue;
      }
      const isRepeat = !!dict && this.seen.has(dict);
      const identity = dict && identityIn(context, dict);
      const node = { order: this.nodeCount++, parent, value, identity, isRepeat, kidCount: 0 };
      if (parent) {
        parent.kidCount++;
      }
      if (identity !== undefined) {
        this.seen.add(identity);
        this.withheld.push(identity);
      }
      const below = visit(node, dict);
      if (below.length > 0 && !isRepeat) {
        stack.push({ parent: node, kids: below.values() });
      }
    }
  }

  place(node: Node, page: number): void {
    this.placed.add(page, node);
  }

  /** The nodes on these pages and their ancestors, in order. */
  async branches(
    range: PageRange,
    isWanted: (node: Node) => boolean = () => true,
  ): Promise<Node[]> {
    const { pacer } = this.graph;
    const byOrder = new Table<Node>();
    await pacedEach(pacer, this.placed.within(range), (placed) => {
      let node = isWanted(placed) ? placed : undefined;
      for (; node && !byOrder.has(node.order); node = node.parent) {
        byOrder.set(node.order, node);
      }
    });
    const nodes: Node[] = [];
    await pacedEach(pacer, byOrder.batches(), (batch) =>
      batch.forEach(([, node]) => nodes.push(node)),
    );
    return nodes;
  }
}

/** Goes through branches from the last, so that each node comes after those of its kids that they have. */
export function* withKids(branches: Node[]): Iterable<[Node, Node[]]> {
  const kidsSoFar = new Map<Node | undefined, Node[]>();
  for (let at = branches.length - 1, node; (node = branches[at]); at--) {
    yield [node, kidsSoFar.get(node)?.reverse() ?? []];
    kidsSoFar.delete(node);
    const siblings = kidsSoFar.get(node.parent) ?? [];
    siblings.push(node);
    kidsSoFar.set(node.parent, siblings);
  }
}
