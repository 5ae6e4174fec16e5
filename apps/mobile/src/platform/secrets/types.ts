/** The device's secure storage. `read` rejects when the storage cannot be reached, which is not the same as empty. */
export interface Secrets {
  read(name: string): Promise<string | undefined>;
  write(name: string, secret: string): Promise<void>;
  erase(name: string): Promise<void>;
}
