/** A tree of fields, bookmarks or tags, from which the branches that lead to some pages are taken. */
import { PDFArray, type PDFDict, type PDFObject } from "@cantoo/pdf-lib";
import type { Graph } from "@/engine/pdf/graph";
import { asDict, key, valueAt } from "@/engine/pdf/objects";
import { isPageNode } from "@/engine/pdf/pageTree";
import { ByPage, type PageRange, type Withheld } from "./part";

export interface Node {
  /** In the order of reading: a node comes before its kids. */
  order: number;
  parent: Node | undefined;
  /** As its parent lists it: a reference, or the object itself. */
  value: PDFObject;
  dict: PDFDict | undefined;
  /** Its dictionary was listed before, and its kids are there. */
  isRepeat: boolean;
  kidCount: number;
}

/** The items of a list as they are stored, references unresolved. A lone value counts as one. */
export function listedAt(dict: PDFDict | undefined, name: string): PDFObject[] {
  const value = valueAt(dict, name);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [dict?.get(key(name)) ?? value] : [];
}

export class Tree {
  private readonly nodes: Node[] = [];
  private readonly placed = new ByPage<Node>();
  private readonly seen = new Set<PDFDict>();

  constructor(
    private readonly graph: Graph,
    private readonly withheld: Withheld,
  ) {}

  has(dict: PDFDict): boolean {
    return this.seen.has(dict);
  }

  /** Adds `root` and all below it. `visit` meets each node in order, and returns its kids. */
  async grow(root: PDFObject, visit: (node: Node) => PDFObject[]): Promise<void> {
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
      const dict = asDict(context.lookup(value));
      if (dict && (discarded.has(dict) || isPageNode(dict))) {
        continue;
      }
      const isRepeat = !!dict && this.seen.has(dict);
      const node = { order: this.nodes.length, parent, value, dict, isRepeat, kidCount: 0 };
      this.nodes.push(node);
      if (parent) {
        parent.kidCount++;
      }
      if (dict) {
        this.seen.add(dict);
        this.withheld.add(dict);
      }
      const below = visit(node);
      if (below.length > 0 && !isRepeat) {
        stack.push({ parent: node, kids: below.values() });
      }
    }
  }

  place(node: Node, page: number): void {
    this.placed.add(page, node);
  }

  /** The nodes on these pages and their ancestors, in order, each with those of its kids. */
  async branches(
    range: PageRange,
    isWanted: (node: Node) => boolean = () => true,
  ): Promise<Map<Node, Node[]>> {
    const { pacer } = this.graph;
    const orders = new Set<number>();
    for (const placed of this.placed.within(range)) {
      let node = isWanted(placed) ? placed : undefined;
      for (; node && !orders.has(node.order); node = node.parent) {
        orders.add(node.order);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    const branches = new Map<Node, Node[]>();
    for (const order of new Uint32Array([...orders]).sort()) {
      const node = this.nodes[order] as Node;
      branches.set(node, []);
      if (node.parent) {
        branches.get(node.parent)?.push(node);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    return branches;
  }
}
