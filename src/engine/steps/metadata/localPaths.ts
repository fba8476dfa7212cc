/** Paths that tell where a file lay on its author's computer. */

/** A path inside other words, as Office describes an image by the path that it was inserted from. */
const MENTIONED = /\b[a-z]:(\\|\/(?!\/))|^\\\\|\bfile:[/\\]|(^|[\s:])\/?(Users|home)[/:]\S/i;
const FROM_ROOT = /^\s*([/\\~]|[a-z]:[/\\]|(file|smb|afp):)/i;
/** A link into a neighbouring folder is how a bundle of files holds together. These go further. */
const THROUGH_OWN_FOLDERS =
  /^(\.\.[/\\]){2}|(^|[/\\:])(Users|home|Documents and Settings|Desktop|Downloads)[/\\:]/i;
const WEB_ADDRESS = /^\s*((?!file:|smb:|afp:)[a-z][a-z\d+.-]+:\/\/|(mailto|tel|urn|doi):|www\.)/i;

export function mentionsPath(text = ""): boolean {
  return MENTIONED.test(text);
}

export function isLocalPath(path = ""): boolean {
  const plain = path.replace(/%5C/gi, "\\").replace(/%20/g, " ");
  return !WEB_ADDRESS.test(plain) && (FROM_ROOT.test(plain) || THROUGH_OWN_FOLDERS.test(plain));
}

/** An address that begins with a slash may be a page of the site that serves the document. */
export function isLocalAddress(address = ""): boolean {
  return isLocalPath(address.replace(/^\/+/, ""));
}

/** Empty for the path of a folder. */
export function withoutFolders(path: string): string {
  return /[^/\\:]+\.\w{1,5}$/.exec(path.replace(/%5C/gi, "\\"))?.[0] ?? "";
}
