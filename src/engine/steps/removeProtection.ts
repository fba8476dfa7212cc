import type { Workbench } from "@/engine/workbench/workbench";

/** Without the key, the writer decrypts every stream and leaves the Encrypt dictionary out. */
export async function removeProtection({ pdf }: Workbench): Promise<void> {
  pdf.security = undefined;
}
