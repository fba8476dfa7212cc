/** What was found out about each image, which is tried at several rules. */
export class Verdicts<Image extends object> {
  private readonly known = new WeakMap<Image, Promise<boolean>>();

  /** One that was cut short is looked for again. */
  of(image: Image, find: () => Promise<boolean>): Promise<boolean> {
    const verdict =
      this.known.get(image) ??
      find().catch((error: unknown) => {
        this.known.delete(image);
        throw error;
      });
    this.known.set(image, verdict);
    return verdict;
  }
}
